export interface ListResponse<Item> {
  items: Item[];
  nextCursor?: string;
}

/** The names inside the `{{…}}` placeholders of `Text`. */
export type Placeholder<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholder<Rest>
  : never;

type TextWithPlaceholders<Source> = Source extends `${string}{{${infer Name}}}${infer Rest}`
  ? `${string}{{${Name}}}${string}` & TextWithPlaceholders<Rest>
  : string;

/**
 * A translation of the `as const` catalog `Source`: it has the same keys, and each text
 * contains every placeholder of the source text.
 */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? TextWithPlaceholders<Source[Key]>
    : Translation<Source[Key]>;
};

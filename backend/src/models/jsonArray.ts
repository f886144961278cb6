/** A scalar subquery that returns the rows of `selectSql`, in order, as a JSON array. */
export function buildJsonArraySql(selectSql: string): string {
  return `array_to_json(ARRAY(SELECT item FROM (${selectSql}) AS item))`;
}

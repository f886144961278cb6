/** Formats a timestamptz expression as `Date.prototype.toISOString` does. */
export function buildIsoTimeSql(timeSql: string): string {
  return `to_char(${timeSql} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

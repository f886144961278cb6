/** The shape of a refusal, for `toMatchObject`. */
export function createErrorMatcher(status, code) {
  return { status, body: { error: { code } } };
}

export function countStatuses(responses) {
  const countByStatus = {};
  for (const { status } of responses) countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  return countByStatus;
}

export function runConcurrently(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_item, index) => sendRequest(index)));
}

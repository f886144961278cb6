/** Settles as `operation` does, or rejects after `timeoutMs` with an error that names `resultName`. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  resultName: string,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no ${resultName} within ${timeoutMs} ms`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

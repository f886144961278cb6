/** Returns what `runAction` throws, or undefined. */
export function catchError(runAction) {
  try {
    runAction();
  } catch (error) {
    return error;
  }
}

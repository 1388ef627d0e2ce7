/**
 * Starts `operation` synchronously and logs what it throws or rejects with, so that one failing
 * output cannot stop the others. Resolves to whether it succeeded.
 */
export async function runGuarded(
  operationName: string,
  operation: () => unknown,
): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch (error) {
    console.warn(`${operationName} failed`, error);
    return false;
  }
}

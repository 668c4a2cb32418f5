/**
 * Runs a library call. If it fails, rejects with words that a crew can act on,
 * and keeps the library's own error as the `cause`.
 */
export async function withPlainFailure<Result>(
  message: string,
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    return await call();
  } catch (cause) {
    throw Object.assign(new Error(message), { cause });
  }
}

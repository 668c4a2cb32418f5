/** An error in words that a crew can act on, with the library's as its cause. */
export function plainFailure(message: string, cause: unknown): Error {
  return Object.assign(new Error(message), { cause });
}

export async function withPlainFailure<Result>(
  message: string,
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    return await call();
  } catch (cause) {
    throw plainFailure(message, cause);
  }
}

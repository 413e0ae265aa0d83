/** Returns the code with which a native module rejected its promise. */
export function getNativeErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

/** The `code` that native modules attach to their rejections. */
export function getErrorCode(error: unknown): unknown {
  return (error as { code?: unknown } | null)?.code;
}

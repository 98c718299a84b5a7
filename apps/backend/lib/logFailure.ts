export function rootCause(error: unknown): Error & { code?: string } {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause ? rootCause(error.cause) : error;
}

/** Logs an error's kind and where it was thrown. Its message may quote a title or a share id. */
export function logFailure(what: string, error: unknown): void {
  const { code, name, message, stack = "" } = rootCause(error);
  const frames = stack.replace(message, "").match(/\n\s+at .*/g) ?? [];
  console.error(`${what} failed: ${code ?? name + frames.join("")}`);
}

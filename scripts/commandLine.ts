import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { type ParseArgsConfig, parseArgs } from "node:util";

export function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

export function orStop<Result>(message: string, read: () => Result): Result {
  try {
    return read();
  } catch {
    return stop(message);
  }
}

// npm runs a script in the project's root, wherever it was called from.
export const fromCaller = (path: string) => resolve(process.env.INIT_CWD ?? "", path);

/** For a command that takes one file and some options. */
export async function readCommand<const Options extends ParseArgsConfig["options"]>(
  usage: string,
  options: Options,
) {
  const { values, positionals } = orStop(usage, () =>
    parseArgs({ allowPositionals: true, options }),
  );
  const [name, ...others] = positionals;
  if (!name || others.length > 0) stop(usage);
  const bytes = await readFile(fromCaller(name)).catch((error) =>
    stop(`Can't read ${name}: ${error.message}`),
  );
  return { name, bytes, options: values };
}

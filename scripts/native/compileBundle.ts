import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { promisify } from "node:util";

const COMPILERS: Record<string, string | undefined> = {
  darwin: "osx-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
  linux: process.arch === "x64" ? "linux64-bin/hermesc" : undefined,
};

/** Compiles a bundle as a release does, and gives the bytecode's path. Null on Linux for Arm. */
export async function compileBundle(bundle: string): Promise<string | null> {
  const compiler = COMPILERS[process.platform];
  if (!compiler) return null;
  const reactNative = createRequire(join(process.cwd(), bundle)).resolve("react-native");
  const manifest = createRequire(reactNative).resolve("hermes-compiler/package.json");
  const bytecode = `${bundle}.hbc`;
  const options = ["-emit-binary", "-O", "-w", "-output-source-map", "-out", bytecode];
  if (!existsSync(bytecode))
    await promisify(execFile)(join(manifest, "../hermesc", compiler), [...options, bundle]);
  return bytecode;
}

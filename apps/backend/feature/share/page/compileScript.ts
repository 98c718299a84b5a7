import { fileURLToPath } from "node:url";

/** The page's script as one small piece of JavaScript, which older phones run too. */
export async function compileScript(): Promise<string> {
  const { build, stop } = await import("esbuild");
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL("script/main.ts", import.meta.url))],
    bundle: true,
    minify: true,
    format: "esm",
    target: "es2020",
    write: false,
  });
  await stop();
  return outputFiles.map((file) => file.text).join("");
}

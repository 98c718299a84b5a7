import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { resolve } from "node:path";

const EXPO_CLI = createRequire(resolve("dev/package.json")).resolve("expo/bin/cli");

/** Runs Expo's command line in a workspace, with no network. When quiet, only a failure is shown. */
export async function runExpo(
  workspace: string,
  args: string[],
  { isQuiet = true, env = {} } = {},
): Promise<void> {
  const child = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: workspace,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_NO_TELEMETRY: "1",
      ...env,
    },
    stdio: isQuiet ? ["ignore", "pipe", "pipe"] : "inherit",
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on("data", (chunk) => output.push(chunk));
  const [code] = await once(child, "exit");
  if (code !== 0) throw new Error(`expo ${args.join(" ")} failed\n${Buffer.concat(output)}`);
}

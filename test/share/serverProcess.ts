import { spawn } from "node:child_process";
import { once } from "node:events";

/** Runs Node with `args` as a server on a free loopback port. If it exits, the error is its log. */
export async function startServerProcess(
  args: string[],
  env: Record<string, string>,
  cwd?: string,
) {
  const child = spawn(process.execPath, args, {
    cwd,
    env: {
      ...process.env,
      HOST: "127.0.0.1",
      PORT: "0",
      RATE_LIMIT_PER_MINUTE: "10000000",
      ...env,
    },
  });
  const exit = once(child, "close");
  let log = "";
  const port = await new Promise<string>((resolve, reject) => {
    for (const output of [child.stdout, child.stderr])
      output.on("data", (text) => {
        log += text;
        const [, listening] = log.match(/listening on port (\d+)/) ?? [];
        if (listening) resolve(listening);
      });
    exit.then(([code]) => reject(new Error(`Exit code ${code}: ${log}`)), reject);
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    log: () => log,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = "SIGKILL"): Promise<number | null> {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}

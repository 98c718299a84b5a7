import { createApp } from "../../apps/backend/app";
import { readConfig } from "../../apps/backend/config";
import type { ShareRepository } from "../../apps/backend/feature/share/shareRepository";
import { createShareUsecase } from "../../apps/backend/feature/share/shareUsecase";
import { startServer } from "../../apps/backend/startServer";

type Options = { env?: Record<string, string>; now?: () => number; receiveWithinMs?: number };

/** The share server in this process, on a free loopback port. Settings not in `env` are the defaults. */
export async function serveShares(
  repository: ShareRepository,
  { env, now, receiveWithinMs }: Options = {},
) {
  const config = readConfig({ DATABASE_URL: "postgres://", HOST: "127.0.0.1", PORT: "0", ...env });
  const shares = createShareUsecase(repository, now, config.STORAGE_LIMIT_MB);
  const { port, close } = await startServer(
    createApp(shares, config),
    shares,
    config,
    receiveWithinMs,
  );
  return { shares, port, url: `http://127.0.0.1:${port}`, close };
}

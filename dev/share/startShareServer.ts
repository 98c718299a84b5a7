import { Hono } from "hono";
import { cors } from "hono/cors";

import { createApp } from "@apps/backend/app";
import { openPostgresRepository } from "@apps/backend/feature/share/postgresShareRepository";
import { createShareUsecase } from "@apps/backend/feature/share/shareUsecase";
import { startServer } from "@apps/backend/startServer";

import { createMemoryRepository } from "./memoryShareRepository";
import { sharePortFor } from "./sharePort";

/** Starts the share server for the app that is served on `appPort`. */
export async function startShareServer(appPort: number, databaseUrl?: string) {
  const shares = createShareUsecase(
    databaseUrl ? await openPostgresRepository(databaseUrl) : createMemoryRepository(),
  );
  const config = {
    PORT: sharePortFor(appPort),
    RATE_LIMIT_PER_MINUTE: 10_000,
    TRUSTED_PROXIES: [],
  };
  const app = createApp(shares, config);
  // A phone needs no CORS. The app in a browser, on another port, does.
  const withCors = new Hono()
    .use(cors({ exposeHeaders: ["ETag", "Retry-After"], maxAge: 3600 }))
    .mount("/", app.fetch);
  const { port, close } = await startServer(withCors, shares, config);
  const storage = databaseUrl ? "on PostgreSQL" : "in memory; set DATABASE_URL to use PostgreSQL";
  return { description: `Share server: http://localhost:${port} (${storage})`, close };
}

import { createApp } from "./app";
import { readConfig } from "./config";
import { openPostgresRepository } from "./feature/share/postgresShareRepository";
import { createShareUsecase } from "./feature/share/shareUsecase";
import { rootCause } from "./lib/logFailure";
import { startServer } from "./startServer";

try {
  const config = readConfig(process.env);
  const repository = await openPostgresRepository(config.DATABASE_URL);
  const shares = createShareUsecase(repository, Date.now, config.STORAGE_LIMIT_MB);
  const server = await startServer(createApp(shares, config), shares, config);
  const stopSignal = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  console.log(`The share server is listening on port ${server.port}`);
  await stopSignal;
  await server.close();
  process.exit(0);
} catch (error) {
  const { message, code } = rootCause(error);
  console.error(`The share server can't run: ${message || code}`);
  process.exit(1);
}

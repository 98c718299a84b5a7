import { fileURLToPath } from "node:url";

/** The server's build copies the folder beside its bundle, where this finds it too. */
export const migrationsFolder = fileURLToPath(new URL("migrations", import.meta.url));

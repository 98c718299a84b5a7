import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  schema: "./*/*Tables.ts",
  out: "./store/migrations",
});

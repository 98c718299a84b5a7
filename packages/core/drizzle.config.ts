import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  schema: "./rows/*/*Tables.ts",
  out: "./store/migrations",
});

import { cpSync, rmSync, writeFileSync } from "node:fs";

import { migrationsFolder } from "@infra/drizzle/migrationsFolder";
import { build } from "esbuild";

import { compileScript } from "./feature/share/page/compileScript";
import { assetsFolder } from "./readAsset";

rmSync("dist", { recursive: true, force: true });
await build({
  entryPoints: ["server.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  // Only a server that runs from source loads it.
  external: ["esbuild"],
});
cpSync(assetsFolder, "dist/assets", { recursive: true });
writeFileSync("dist/assets/page.js", await compileScript());
cpSync(migrationsFolder, "dist/migrations", { recursive: true });
writeFileSync(
  "dist/package.json",
  JSON.stringify({ private: true, type: "module", main: "server.js" }),
);
console.log("Built apps/backend/dist. Copy it anywhere, and run `node server.js` in it.");

import { cpSync, readdirSync, rmSync } from "node:fs";
import { basename } from "node:path";

import { runExpo } from "../runExpo";
import { checkBundles } from "./checkBundles";
import { type NativeCheck, openGeneratedProjects } from "./generatedProjects";

// A copy, so that a developer's own ios/ and android/ folders are left alone.
const COPY = ".cache/prebuild";

const only = process.argv.slice(2);
const isWanted = (name: string) => only.length === 0 || only.includes(name);

if (isWanted("bundles")) await checkBundles();

rmSync(COPY, { recursive: true, force: true });
cpSync("apps/mobile", COPY, {
  recursive: true,
  filter: (path) => !/mobile.(ios|android|dist|node_modules)$/.test(path),
});
await runExpo(COPY, ["prebuild", "--no-install"]);

const projects = openGeneratedProjects(COPY);
const names = readdirSync(new URL("checks", import.meta.url)).map((file) => basename(file, ".ts"));
for (const name of names.filter(isWanted)) {
  const { check }: { check: NativeCheck } = await import(`./checks/${name}.ts`);
  await check(projects);
  console.log(`ok  generated projects: ${name}`);
}

import { readFileSync } from "node:fs";

/** A library's native build reads its flags from this file too. */
export function staticFlags(library: string): (name: string) => boolean {
  const flags = JSON.parse(
    readFileSync(`node_modules/${library}/src/featureFlags/staticFlags.json`, "utf8"),
  );
  return (name) => flags[name] === true;
}

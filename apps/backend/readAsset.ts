import { existsSync, readFileSync } from "node:fs";

/** The build copies the folder beside its bundle, where this finds it too. */
export const assetsFolder = new URL("assets/", import.meta.url);

export const hasAsset = (name: string): boolean => existsSync(new URL(name, assetsFolder));

// Browsers hash an inline script with its line ends made LF, whatever the checkout has.
export const readAsset = (name: string): string =>
  readFileSync(new URL(name, assetsFolder), "utf8").replaceAll("\r\n", "\n");

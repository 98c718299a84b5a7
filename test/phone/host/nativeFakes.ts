import { glob } from "tinyglobby";

import type { NativeFake } from "./define";

const files = await glob("test/phone/native/**/*.ts", { absolute: true });
const loaded: { default?: NativeFake | NativeFake[] }[] = await Promise.all(
  files.map((file) => import(file)),
);
const fakes = loaded.flatMap((file) => file.default ?? []);

export const moduleFakes = fakes.filter((fake) => fake.kind !== "view");
export const viewFakes = new Map(
  fakes.filter((fake) => fake.kind === "view").map((fake) => [fake.name, fake]),
);

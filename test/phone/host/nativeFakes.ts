import { globSync } from "tinyglobby";

import type { NativeFake } from "./define";

const fakes: NativeFake[] = [];
// One at a time: Vitest can run a file twice when two imports of it overlap, which splits its state.
for (const file of globSync("test/phone/native/**/*.ts", { absolute: true })) {
  const loaded: { default?: NativeFake | NativeFake[] } = await import(file);
  fakes.push(...[loaded.default ?? []].flat());
}

export const moduleFakes = fakes.filter((fake) => fake.kind !== "view");
export const viewFakes = new Map(
  fakes.filter((fake) => fake.kind === "view").map((fake) => [fake.name, fake]),
);

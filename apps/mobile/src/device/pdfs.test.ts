import { expect, it, vi } from "vitest";

import { createPdfs } from "./pdfs";

const Platform = vi.hoisted(() => ({ OS: "android", Version: 0 }));

vi.mock("react-native", () => ({ Platform }));
vi.mock("../../modules/pdf-pages", () => ({
  pdfPages: () => ({ inspect: async () => ({ isLocked: true, pageCount: 0 }) }),
}));

it.each([
  [27, "needsRestart"],
  [28, "locked"],
])("at Android's API level %i, a second refusal means %s", async (version, cause) => {
  Platform.Version = version;
  const { countPages } = createPdfs();
  expect([await countPages("a"), await countPages("b")]).toEqual(["locked", cause]);
});

import assert from "node:assert/strict";

import { TRANSLATED } from "@packages/domain/text/languages";
import { globSync } from "tinyglobby";

import { type GeneratedProjects, requireIntentFilter } from "../generatedProjects";

const MODULE = "modules/app-widgets/android/src/main";
const APP = "android/app/src/main";

const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match.slice(1).join("/"));

export function checkAndroidSurfaces({ root, read, manifest }: GeneratedProjects): void {
  const filesIn = (pattern: string) => globSync(`${MODULE}/${pattern}`, { cwd: root });
  const kotlin = filesIn("**/*.kt").map(read).join("\n");
  // Gradle merges this into the app's manifest.
  const ownManifest = read(`${MODULE}/AndroidManifest.xml`);
  const shortcuts = read(`${APP}/res/xml/shortcuts.xml`);

  for (const parts of [
    ['action.VIEW"', "category.BROWSABLE", 'scheme="shuttertick"'],
    ['action.SEND"', '"text/plain"', '"image/*"'],
    ['action.SEND_MULTIPLE"', '"image/*"'],
    ["APPWIDGET_UPDATE"],
    ["QS_TILE"],
    ["BOOT_COMPLETED", "TIMEZONE_CHANGED"],
  ])
    requireIntentFilter(manifest + ownManifest, parts);
  assert(manifest.includes("@xml/shortcuts"), "Android lists no launcher shortcuts");
  assert.match(shortcuts, /shuttertick:\/\/capture/);
  assert.match(read(`${APP}/java/app/shuttertick/MainActivity.kt`), /atLaunch.*super\.onCreate/s);
  for (const name of captures(ownManifest + shortcuts, /"app\.shuttertick\.glance\.(\w+)"/g))
    assert(kotlin.includes(`class ${name} `), `Kotlin lacks ${name}`);
  const registered = read("src/background/clockWork.ts") + read("src/background/widgetWork.ts");
  assert.deepEqual(
    new Set(captures(kotlin, /HeadlessWorker\.enqueue\(context, "(.+)"\)/g)),
    new Set(captures(registered, /TASK = "(.+)"/g)),
  );

  const resourceFiles = filesIn("res/**/*.xml");
  const xml = [ownManifest, shortcuts, ...resourceFiles.map(read)].join("\n");
  const defined = [
    ...captures(resourceFiles.join(), /res\/(\w+)\/(\w+)\.xml/g),
    ...captures(xml, /<(string|color) name="(\w+)"/g),
    ...captures(xml, /@\+(id)\/(\w+)/g),
  ];
  for (const used of [
    ...captures(kotlin, /(?<![.\w])R\.(\w+)\.(\w+)/g),
    ...captures(xml, /"@(\w+)\/(\w+)"/g),
  ])
    assert(defined.includes(used), `Android lacks the resource ${used}`);

  const namesIn = (folder: string) =>
    captures(read(`${MODULE}/res/${folder}/strings.xml`), /name="(\w+)"/g);
  for (const language of TRANSLATED)
    assert.deepEqual(namesIn(`values-${language}`), namesIn("values"));
  const palette = JSON.parse(read("src/theme/palette.json"));
  for (const [scheme, folder] of Object.entries({ light: "values", dark: "values-night" })) {
    const colors = read(`${MODULE}/res/${folder}/colors.xml`);
    for (const [, name = "", value] of colors.matchAll(/widget_(\w+)">(.+)</g))
      assert.equal(value, palette[scheme][name.replace("_", "-")], `${name} is not the palette's`);
  }
}

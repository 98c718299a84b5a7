import assert from "node:assert/strict";
import { join } from "node:path";

import { readAppLink } from "@packages/domain/incoming/appLink";
import { addActionSchema, tickActionSchema } from "@packages/domain/widget/action";
import {
  SNAPSHOT_VERSION,
  widgetCountSchema,
  widgetEntrySchema,
  widgetLabelsSchema,
  widgetRowSchema,
  widgetSnapshotSchema,
} from "@packages/domain/widget/snapshot";
import { globSync } from "tinyglobby";
import { z } from "zod";

import type { GeneratedProjects } from "../generatedProjects";
import { parseNative } from "../nativeSources";

const SNAPSHOT = {
  WidgetSnapshot: widgetSnapshotSchema,
  WidgetLabels: widgetLabelsSchema,
  WidgetEntry: widgetEntrySchema,
  WidgetCount: widgetCountSchema,
  WidgetRow: widgetRowSchema,
};
const ACTIONS = { TickAction: tickActionSchema, AddAction: addActionSchema };

/** A type as both languages' are written after `plainly`, such as "string?" or "[WidgetRow]". */
function typeOf(schema: z.core.$ZodType): string {
  if (schema instanceof z.ZodNullable) return `${typeOf(schema.unwrap())}?`;
  if (schema instanceof z.ZodArray) return `[${typeOf(schema.element)}]`;
  const named = Object.entries(SNAPSHOT).find(([, each]) => each === schema);
  return named?.[0] ?? String(z.toJSONSchema(schema).type).replace("integer", "number");
}

const plainly = (type = "") =>
  type
    .replace(/List<(.+)>/, "[$1]")
    .replace("String", "string")
    .replace(/Bool(ean)?/, "boolean")
    .replace(/^(Int|Int64|Long|Double)$/, "number");

const fieldsOf = ({ shape }: z.ZodObject) =>
  Object.fromEntries(Object.entries(shape).map(([name, field]) => [name, typeOf(field)]));

function declaredFields(source: string, typeName: string, field: RegExp) {
  const body = new RegExp(`^(struct|class) ${typeName}\\b[^]*?^}`, "m").exec(source)?.[0] ?? "";
  return Object.fromEntries(
    [...body.matchAll(field)].map(([, name, type]) => [name, plainly(type)]),
  );
}

/** Fails when Swift or Kotlin would read or write other JSON than TypeScript does. */
export function checkMirroredFields({ root }: GeneratedProjects): void {
  const sourceOf = (pattern: string) =>
    globSync(pattern, { cwd: root })
      .map((path) => parseNative(join(root, path)).text())
      .join("\n");
  const swift = sourceOf("targets/**/*.swift");
  const kotlin = sourceOf("modules/app-widgets/**/*.kt");

  for (const [name, schema] of Object.entries({ ...SNAPSHOT, ...ACTIONS })) {
    const declared = declaredFields(swift, name, /^ {2}(?:let|var) (\w+): (\S+)/gm);
    assert.deepEqual({ [`Swift ${name}`]: declared }, { [`Swift ${name}`]: fieldsOf(schema) });
  }
  for (const [name, schema] of Object.entries(SNAPSHOT)) {
    // A property counts only if it reads the key of its own name.
    const declared = declaredFields(kotlin, name, /^ {2}val (\w+): (\S+) = .*\("\1"\)/gm);
    assert.deepEqual({ [`Kotlin ${name}`]: declared }, { [`Kotlin ${name}`]: fieldsOf(schema) });
  }
  assert.deepEqual(
    [...kotlin.matchAll(/\.put\("(\w+)"/g)].map(([, key]) => key),
    Object.keys(tickActionSchema.shape),
  );

  assert(swift.includes(`knownVersion = ${SNAPSHOT_VERSION}\n`), "Swift reads another version");
  assert(kotlin.includes(`KNOWN_VERSION = ${SNAPSHOT_VERSION}\n`), "Kotlin reads another version");
  for (const [link] of `${swift}${kotlin}`.matchAll(/(?<=")\w+:\/\/[^"]*/g))
    assert((readAppLink(link)?.kind ?? "unknown") !== "unknown", `${link} opens no screen`);
}

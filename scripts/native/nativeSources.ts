import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { Lang, type SgNode, parse, registerDynamicLanguage } from "@ast-grep/napi";

registerDynamicLanguage({ swift, kotlin });

const nodesOf = (root: SgNode, kind: string) => root.findAll({ rule: { kind } });
const quoted = (text: string) => [...text.matchAll(/"(\w+)"/g)].map((match) => match[1] as string);

/** Throws at the first syntax error of a Swift or Kotlin file. */
export function parseNative(path: string): SgNode {
  const root = parse(path.endsWith(".kt") ? "kotlin" : "swift", readFileSync(path, "utf8")).root();
  // The parser marks what it can't read, and makes up an empty token for one that is missing.
  const faultsIn = (node: SgNode): SgNode[] =>
    node.kind() === "ERROR" || node.text() === "" ? [node] : node.children().flatMap(faultsIn);
  const [fault] = faultsIn(root);
  if (fault) assert.fail(`${path}:${fault.range().start.line + 1} does not parse`);
  return root;
}

/** A Kotlin class is named with its package. */
function classesIn(root: SgNode): string[] {
  const inPackage = /^package ([\w.]+)/m.exec(root.text())?.[1];
  return nodesOf(root, "class_declaration").map((node) =>
    [inPackage, /class (\w+)/.exec(node.text())?.[1]].filter(Boolean).join("."),
  );
}

/** What a module's Swift or Kotlin files give to JavaScript. */
export function definedNatively(paths: string[]) {
  const roots = paths.map(parseNative);
  const calls = roots.flatMap((root) => nodesOf(root, "call_expression"));
  const argumentsOf = (start: RegExp) =>
    calls.flatMap((call) => quoted(start.exec(call.text())?.[0] ?? ""));
  return {
    classes: roots.flatMap(classesIn),
    names: argumentsOf(/^Name\([^)]*/),
    functions: argumentsOf(/^(Async)?Function(<[^(]*>)?\(\s*"\w+"/),
    events: argumentsOf(/^Events\([^)]*/),
  };
}

/**
 * What a module's `index.ts` expects: the name that it requires, its type's methods, and the
 * events that `addListener` takes.
 */
export function declaredInTypeScript(path: string) {
  const root = parse(Lang.TypeScript, readFileSync(path, "utf8")).root();
  const kind = "method_signature";
  const methods = root.findAll({ rule: { kind, not: { inside: { kind, stopBy: "end" } } } });
  const nameOf = (method: SgNode) => method.child(0)?.text() ?? "";
  return {
    names: nodesOf(root, "call_expression")
      .filter((call) => /^require(Optional)?NativeModule\b/.test(call.text()))
      .flatMap((call) => quoted(call.text()).slice(-1)),
    functions: methods.map(nameOf).filter((name) => name !== "addListener"),
    events: methods
      .filter((method) => nameOf(method) === "addListener")
      .flatMap((method) => quoted(nodesOf(method, "required_parameter")[0]?.text() ?? "")),
  };
}

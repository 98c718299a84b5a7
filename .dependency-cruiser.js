// The layers of each package, from the bottom up: see docs/maintainers/architecture.md.
// What is not named here stands above all that is.
const LAYERS = {
  "packages/domain": [
    "lib|text|time|due",
    "attachment|list|markup|memo|payment|place|reminder|repeat|search|step",
    "task",
  ],
  "packages/core": ["lib", "store", "rows", "queries", "commands", "services"],
  "apps/mobile/src": [
    "device",
    "state|theme",
    "navigation",
    "hooks",
    "components/common",
    "components",
    "screens",
    "navigators",
  ],
};

const layerRules = Object.entries(LAYERS).flatMap(([root, layers]) =>
  layers.map((layer, index) => ({
    name: "no-import-from-above",
    comment: "Move what is needed down, or the file that needs it up.",
    from: { path: `^${root}/(${layer})/` },
    to: { path: `^${root}/`, pathNot: `^${root}/(${layers.slice(0, index + 1).join("|")})/` },
  })),
);

const rules = [
  ...layerRules,
  {
    name: "no-folder-cycle",
    comment: "Move what both folders need into one of them, or to a lower layer.",
    scope: "folder",
    from: {},
    to: { circular: true },
  },
  {
    name: "no-import-between-screens",
    comment: "What two features' screens need belongs in components/.",
    from: { path: "^(apps/mobile/src/screens/[^/]+/)" },
    to: { path: "^apps/mobile/src/screens/", pathNot: "^$1" },
  },
  {
    name: "no-commands-in-components",
    comment: "A component draws. The hook beside it runs the commands.",
    from: { path: "^apps/mobile/src/.*/[A-Z]\\w*\\.tsx$" },
    to: { path: "^packages/core/commands/", dependencyTypesNot: ["type-only"] },
  },
  {
    name: "no-ports-below-services",
    comment: "Work that needs the phone belongs in services/.",
    from: { path: "^packages/core/(rows|queries|commands)/" },
    to: { path: "^packages/platform/ports" },
  },
];

/** @type {import("dependency-cruiser").IConfiguration} */
export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: "error" })),
  options: {
    includeOnly: "^(apps|packages)/",
    exclude: "\\.test\\.ts$|/node_modules/|/dist/",
    // Imports of types count too.
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
  },
};

const WORKSPACES = "^(apps|packages|locales|dev|test|bench)/";

const MAY_IMPORT = {
  "packages/domain": [],
  "packages/ui": [],
  locales: [],
  "packages/client": ["packages/domain"],
  "apps/server": ["packages/domain", "locales"],
  "apps/mobile": ["packages", "locales"],
};

module.exports = {
  forbidden: [
    ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
      name: "imports-run-one-way",
      from: { path: `^${folder}/` },
      to: { path: WORKSPACES, pathNot: `^(${[folder, ...allowed].join("|")})/` },
    })),
    {
      name: "no-cycles",
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } },
    },
    { name: "no-unresolved", from: {}, to: { couldNotResolve: true } },
    {
      name: "zod-stays-out-of-the-first-load",
      from: {
        path: "^(apps/mobile/|packages/(client|ui)/|packages/domain/src/rules/)",
        pathNot: "^apps/mobile/src/forms/(check-body|zod-without-eval)\\.ts$",
      },
      to: {
        path: "^(node_modules/zod/|packages/domain/src/contract/)",
        pathNot: "/(routes|errors|api-error)\\.ts$",
        dependencyTypesNot: ["type-only"],
      },
    },
  ].map((rule) => ({ ...rule, severity: "error" })),
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^(apps/[^/]+|dev)/(dist|\\.expo)/" },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default", "types"],
      mainFields: ["main", "module", "types"],
    },
  },
};

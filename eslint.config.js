const expo = require("eslint-config-expo/flat")
const { defineConfig } = require("eslint/config")
const globals = require("globals")

const above = {
  models: ["screens", "navigators", "components"],
  services: ["screens", "navigators", "components", "models"],
  components: ["screens", "navigators", "models", "services", "db"],
  platform: ["screens", "navigators", "components", "models", "services"],
  db: ["screens", "navigators", "components", "models", "services", "platform"],
  // A screen reads through models/queries, and writes through a service or an editor.
  screens: ["db"],
  navigators: ["db"],
  i18n: ["screens", "navigators", "components", "models", "services", "db", "platform"],
}

const wholeLibraries = [
  { name: "date-fns", message: "Import each function by its own path." },
  { name: "@expo/vector-icons", message: "Use Glyph." },
]

const layers = Object.entries(above).map(([layer, forbidden]) => ({
  files: [`app/${layer}/**`],
  rules: {
    "no-restricted-imports": [
      "error",
      {
        paths: wholeLibraries,
        patterns: [
          { regex: "^\\.\\./", message: "Import from another folder as app/…" },
          { regex: `^app/(${forbidden.join("|")})/`, message: "Imports run one way." },
          ...(layer === "db" ? [] : [{ regex: "^drizzle-orm", message: "SQL lives in db/." }]),
        ],
      },
    ],
  },
}))

module.exports = defineConfig([
  { ignores: ["dist", "build", ".expo", "ios", "android", "test-results"] },
  expo,
  { settings: { "import/resolver": { typescript: { project: "test/tsconfig.json" } } } },
  {
    files: ["app/**"],
    rules: {
      "no-console": "error",
      "no-restricted-properties": [
        "error",
        ...["toSorted", "toReversed", "toSpliced", "groupBy"].map((property) => ({
          property,
          ...(property === "groupBy" && { object: "Object" }),
          message: "Hermes may lack it.",
        })),
      ],
    },
  },
  ...layers,
  {
    files: ["app/{screens,navigators}/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "MemberExpression > .property[name='db'], ObjectPattern .key[name='db']",
          message: "Read through models/queries, and write through a service.",
        },
      ],
    },
  },
  {
    files: ["app/rules/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(?!\\./|app/rules/|date-fns/|assets/outlines/)",
              message: "Rules stay pure.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["test/**", "scripts/**", "*.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest, setTimeZone: "readonly" } },
  },
])

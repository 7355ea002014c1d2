const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** A layer of src/ may import only the layers after it. */
const LAYERS = [
  "components",
  "hooks",
  "actions",
  "storage",
  "services",
  "domain",
  "data",
  "theme",
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `src/${layer} may import only lower layers.`,
}));

const boundaryZones = [
  { target: "./src", from: ["./app", "./server", "./tv", "./modules"] },
  {
    target: ["./src", "./app", "./server"],
    from: "./adapters",
    message: "Only entry points import adapters.",
  },
  {
    target: "./tv",
    from: ["./app", "./src/hooks", "./src/actions", "./src/storage"],
  },
  {
    target: ["./adapters", "./server"],
    from: [
      "./app",
      "./src/components",
      "./src/hooks",
      "./src/actions",
      "./src/storage",
    ],
  },
  {
    target: [
      "./index.ts",
      "./index.web.ts",
      "./app",
      "./src",
      "./adapters",
      "./server",
      "./tv",
      "./modules",
      "./scripts",
    ],
    from: ["./dev", "./test"],
    message: "Release code does not import dev/ or test/.",
  },
];

module.exports = defineConfig([
  {
    ignores: [
      "**/dist",
      "**/public",
      "**/.expo",
      "android",
      "ios",
      "artifacts",
      ".data",
    ],
  },
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: true },
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["test/**", "**/*.test.*"],
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...boundaryZones] },
      ],
      "max-lines": ["error", 300],
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["src/domain/**", "src/data/**", "src/services/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react($|-)|expo($|-)|node:)",
              message: "This layer is free of React and I/O.",
            },
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        {
          object: "Date",
          property: "now",
          message: "Take the time as a parameter.",
        },
      ],
    },
  },
  {
    files: ["src/components/**", "app/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]",
          message: "Colours come from src/theme.",
        },
      ],
    },
  },
]);

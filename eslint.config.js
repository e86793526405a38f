const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/__tests__/**", "src/testing/**"];

/** Returns the zone that forbids `layer` to import from `higherLayers`. */
function restrictLayer(layer, higherLayers) {
  return { target: `./src/${layer}`, from: higherLayers.map((name) => `./src/${name}`) };
}

module.exports = defineConfig([
  globalIgnores(["server", "**/dist", "**/.expo", "android", "ios", "src/types/generated.ts"]),
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "never",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // These rules parse every imported package to repeat checks that tsc makes.
      "import/default": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-nested-ternary": "error",
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(@solar-icons/react-native(/[^/]+)?|date-fns|date-fns/locale)$",
              message: "Import one module by its path: the index adds all of them to the bundle.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["index.tsx", "src/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ".", from: ["./dev", "./src/testing"] },
            restrictLayer("components", ["app"]),
            restrictLayer("hooks", ["app", "components"]),
            restrictLayer("services", ["app", "components", "hooks"]),
            restrictLayer("stores", ["app", "components", "hooks"]),
            restrictLayer("utils", ["app", "components", "hooks", "services", "stores"]),
          ],
        },
      ],
      "no-console": ["error", { allow: ["warn", "error"] }],
      "no-restricted-globals": ["error", "__DEV__"],
      "no-restricted-syntax": ["error", "Literal[value='web']", "Property[key.name='web']"],
    },
  },
  { files: TEST_FILES, rules: { "@typescript-eslint/no-require-imports": "off" } },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);

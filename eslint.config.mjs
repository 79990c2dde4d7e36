import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];
const UNSHIPPED_WORKSPACES = ["dev", "test", "bench"];
const LEXICONS = { regex: "^@chiosa/grammar/analysis$", message: "Lexicons stay on the server." };
const ROUTER_PUSH = {
  object: "router",
  property: "push",
  message: "A double tap pushes the route twice. Use router.navigate.",
};
const NODE_BUILTINS = { regex: "^node:", message: "This code also runs on the phone." };
/** The built-ins of tsconfig's `lib` that the phone's JavaScript engine does not implement. */
const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

/** Forbids imports of `workspaces`, by package name or by relative path, in the shipped `files`. */
function restrictImports(files, workspaces, extraPatterns = []) {
  const names = [...workspaces, ...UNSHIPPED_WORKSPACES].join("|");
  const workspacePattern = {
    regex: `^(@chiosa/|(\\.\\./)+)(${names})(/|$)`,
    message: "This import goes against the directions in docs/architecture.md.",
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: [workspacePattern, ...extraPatterns] }],
      "no-restricted-globals": ["error", "__DEV__"],
    },
  };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/expo-env.d.ts", "**/test-results/"]),
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.ttf$"] }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  { files: ["{mobile,dev,reader}/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(["grammar/src/**"], ["contract", "reader", "server", "mobile"], [NODE_BUILTINS]),
  restrictImports(["contract/src/**"], ["reader", "server", "mobile"], [LEXICONS, NODE_BUILTINS]),
  restrictImports(["reader/src/**"], ["server", "mobile"], [LEXICONS, NODE_BUILTINS]),
  restrictImports(["server/src/**"], ["reader", "mobile"]),
  restrictImports(["mobile/{app,lib}/**"], ["reader", "server"], [LEXICONS, NODE_BUILTINS]),
  restrictImports(["mobile/index.tsx"], ["server"], [LEXICONS, NODE_BUILTINS]),
  {
    files: ["{mobile,contract,grammar}/**", "reader/src/{client,web-view}/**", "dev/app/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-properties": ["error", ROUTER_PUSH, ...MISSING_IN_HERMES] },
  },
  {
    files: [...TEST_FILES, "**/*.config.{ts,mts}", "**/*.{js,mjs,cjs}"],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-non-null-assertion": "off",
      "@typescript-eslint/no-require-imports": "off",
      // Playwright reads the dependencies of a fixture from its destructured first parameter.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
);

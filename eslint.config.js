import js from "@eslint/js";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import reactNative from "eslint-plugin-react-native";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";
import { phoneRuntimeConfigs } from "./dev/lint/phoneRuntimeConfigs.js";

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**", "dev/screenshots/**"];
const WORKSPACES = ["app", "dev", "engine", "server"];

/** Restricts the source of `workspace` to importing itself and `common`. */
function restrictImports(workspace) {
  const forbidden = WORKSPACES.filter((name) => name !== workspace).join("|");
  const message = `${workspace} may import only its own source and @sheaf/common.`;
  return {
    files: [`${workspace}/**`],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: `^@sheaf/(${forbidden})(/|$)`, message },
            {
              regex: `^(\\.\\./)+((${forbidden}|common)/src|dev|tests)/`,
              message,
            },
            {
              regex: "^(pdf-lib|pdfjs-dist)(/|$)",
              message: "pdf-lib and pdf.js are development dependencies.",
            },
          ],
        },
      ],
    },
  };
}

export default defineConfig([
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "app/{generated,android,ios}/",
    "test-results/",
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: "ImportDeclaration[source.value='zod'] > ImportSpecifier",
          message:
            'Use `import * as z from "zod"`, which esbuild can tree-shake.',
        },
      ],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.cjs"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["*/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ["{app,dev}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    plugins: { react, "react-hooks": reactHooks, "react-native": reactNative },
    settings: { react: { version: "detect" } },
    rules: {
      "react/jsx-key": "error",
      "react/jsx-no-literals": [
        "error",
        { noStrings: true, ignoreProps: true },
      ],
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
      "react-native/no-color-literals": "error",
      "react-native/no-inline-styles": "error",
    },
  },
  {
    files: ["{app,common,engine}/src/**"],
    rules: { "no-console": "error" },
  },
  phoneRuntimeConfigs.map((config) => ({ ...config, ignores: TEST_FILES })),
  ...["app", "common", "engine", "server"].map(restrictImports),
]);

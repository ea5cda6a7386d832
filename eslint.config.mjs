import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const APP = "apps/mobile";

const devImports = { group: ["**/dev/*"], message: "Only an entry point hands in code from dev/." };

/** Imports run one way: route, screen, components and hooks, then api, stores, services and utilities. */
function restrictImports(directories, forbiddenLayers) {
  const upwardImports = {
    group: forbiddenLayers.map((layer) => `@/${layer}/*`),
    message: "This import runs upward."
  };
  return {
    files: directories.map((directory) => `${APP}/src/${directory}/**`),
    rules: { "no-restricted-imports": ["error", { patterns: [devImports, upwardImports] }] }
  };
}

const devSyntax = [
  { selector: "Identifier[name='__DEV__']", message: "Production code does not branch on a dev flag." },
  { selector: "Identifier[name=/[Ff]ake/]", message: "Production code does not name a fake." }
];
const rawColor = { selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]", message: "Use a theme color." };

export default defineConfig([
  globalIgnores(["apps/api", "**/dist", "**/.expo", `${APP}/{android,ios,dev/public}`, "**/schema.d.ts"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: `${APP}/tsconfig.json` } } },
    // These parse every imported package, and TypeScript reports the same mistakes.
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off"
    }
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [`${APP}/tests/**`],
    languageOptions: {
      parserOptions: {
        project: ["tsconfig.json", `${APP}/tsconfig.json`],
        tsconfigRootDir: import.meta.dirname
      }
    },
    plugins: { "@typescript-eslint": typescript.plugin },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error"
    }
  },
  {
    files: [`${APP}/{app,src}/**`, `${APP}/index.ts`],
    rules: {
      "no-restricted-imports": ["error", { patterns: [devImports] }],
      "no-restricted-syntax": ["error", ...devSyntax]
    }
  },
  {
    files: [`${APP}/src/{components,screens}/**`],
    rules: { "no-restricted-syntax": ["error", ...devSyntax, rawColor] }
  },
  restrictImports(["components", "hooks", "providers"], ["screens"]),
  restrictImports(["services"], ["screens", "hooks"]),
  restrictImports(["api", "stores", "theme", "i18n"], ["screens", "components", "hooks", "providers"]),
  restrictImports(["utilities"], ["screens", "hooks", "providers"])
]);

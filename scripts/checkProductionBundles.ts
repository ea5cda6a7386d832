// Exports the production app for iOS, Android and the web, and fails if a bundle holds a file from dev/.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { exitWithMessage } from "./prerequisites";

const APP_DIRECTORY = "apps/mobile";
const PLATFORMS = ["ios", "android", "web"];

function listSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = join(outputDirectory, "_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith(".map"))
    .flatMap(
      (name) =>
        (JSON.parse(readFileSync(join(bundleDirectory, name), "utf8")) as { sources: string[] }).sources
    );
}

const outputDirectory = mkdtempSync(join(tmpdir(), "cochonnet-export-"));
process.on("exit", () => rmSync(outputDirectory, { recursive: true, force: true }));

execFileSync("npx", ["expo", "export", "--source-maps", "--no-bytecode", "--output-dir", outputDirectory], {
  cwd: APP_DIRECTORY,
  env: { ...process.env, EXPO_PUBLIC_WEB_URL: "https://cochonnet.example" },
  stdio: ["ignore", "ignore", "inherit"]
});

for (const platform of PLATFORMS) {
  const appSources = listSources(outputDirectory, platform).filter(
    (source) => !source.includes("node_modules")
  );
  if (!appSources.some((source) => source.endsWith("src/registerApp.tsx"))) {
    exitWithMessage(`The ${platform} source maps do not list src/registerApp.tsx`);
  }
  const devSources = appSources.filter((source) => source.split("/").includes("dev"));
  if (devSources.length > 0) exitWithMessage(`The ${platform} bundle contains ${devSources.join(", ")}`);
  console.log(`${platform}: ${appSources.length} app files, none from dev/`);
}

import { spawnSync } from "node:child_process";

import which from "which";

// The headless shell opens a page for a fraction of the CPU time, so it comes first.
const CHROMIUM_COMMANDS = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function checkServerPrerequisites(): void {
  if (!which.sync("poetry", { nothrow: true })) {
    exitWithMessage("Poetry is not on PATH. Install Poetry 2, then run: (cd apps/api && poetry install)");
  }
  const importCheck = spawnSync("poetry", ["-C", "apps/api", "run", "python", "-c", "import cochonnet"]);
  if (importCheck.status !== 0) {
    exitWithMessage("The server's packages are not installed. Run: (cd apps/api && poetry install)");
  }
}

export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const path = candidates.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  return (
    path ?? exitWithMessage("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.")
  );
}

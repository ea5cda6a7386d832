// Runs the development processes named in the arguments. When one stops, or on Ctrl-C, all stop.
import concurrently from "concurrently";

import { checkServerPrerequisites } from "./prerequisites";

const commands = [
  { name: "api", command: "poetry run python -m dev.api", cwd: "apps/api" },
  { name: "worker", command: "poetry run python -m dev.worker", cwd: "apps/api" },
  {
    name: "app",
    command: "npm start --silent",
    cwd: "apps/mobile/dev",
    env: { EXPO_PUBLIC_API_PORT: process.env.PORT }
  }
];

checkServerPrerequisites();

// Raw output leaves the terminal to Expo, which needs it for its QR code and keyboard shortcuts.
const { result } = concurrently(
  commands.filter(({ name }) => process.argv.includes(name)),
  { raw: true, killOthersOn: ["failure", "success"], successCondition: "first" }
);
result.catch(() => {
  process.exitCode = 1;
});

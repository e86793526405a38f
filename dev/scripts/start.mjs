// Starts the server's dev entry and the app's bundler. Arguments are passed to the dev entry.
import { existsSync } from "node:fs";
import concurrently from "concurrently";

const appPort = Number(process.env.PORT ?? 8081);

if (!existsSync("server/.venv/bin/python")) {
  console.error("The server's packages are not installed. Run: poetry -C server install");
  process.exit(1);
}

const { result } = concurrently(
  [
    { name: "server", cwd: "server", command: `.venv/bin/python -m dev --port ${appPort + 1} {@}` },
    {
      name: "app",
      command: `expo start dev --dev-client --port ${appPort}`,
      // The app uses no Expo account or service.
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  ],
  {
    additionalArguments: process.argv.slice(2),
    killOthersOn: ["failure", "success"],
    prefixColors: ["blue", "yellow"],
  },
);
await result.catch(() => process.exit(1));

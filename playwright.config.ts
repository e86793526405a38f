import { defineConfig } from "@playwright/test";
import which from "which";
import { API_PORT, APP_PORT, APP_URL } from "./e2e/support/addresses";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return path;
}

const serverOptions = {
  // Setting PORT runs the tests against an `npm run dev` on that port.
  reuseExistingServer: process.env.PORT !== undefined,
  gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
  timeout: 180_000,
} as const;

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  globalSetup: require.resolve("./e2e/support/buildBundle"),
  // The tests share one simulated league.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    // Far from Taipei, so that a date formatted in the phone's zone fails a test.
    timezoneId: "America/Los_Angeles",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      ...serverOptions,
      command: `.venv/bin/python -m dev --temporary --host 127.0.0.1 --port ${API_PORT}`,
      cwd: `${__dirname}/server`,
      port: API_PORT,
    },
    {
      ...serverOptions,
      command: `npx expo start dev --no-dev --localhost --port ${APP_PORT}`,
      cwd: __dirname,
      env: { CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      port: APP_PORT,
    },
  ],
});

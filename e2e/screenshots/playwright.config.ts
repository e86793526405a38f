import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

const LOCALES = { zh: "zh-TW", en: "en-US" };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "*.screens.ts",
  timeout: 180_000,
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${viewport.width}`,
      // Reduced motion keeps a picture from showing the middle of an animation.
      use: { locale, viewport, deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
    })),
  ),
});

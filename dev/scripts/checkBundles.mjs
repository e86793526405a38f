// Exports the production iOS and Android bundles, and fails if either holds development code.
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";

const OUTPUT_DIRECTORY = "dist";
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|src\/testing|node_modules\/react-native-web)\//;

function readOutputJson(path) {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, "utf8"));
}

execFileSync("expo", ["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
  stdio: ["ignore", "ignore", "inherit"],
  env: { EXPO_PUBLIC_API_URL: "https://api.example.com", ...process.env },
});

const { fileMetadata } = readOutputJson("metadata.json");
for (const platform of ["ios", "android"]) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readOutputJson(`${bundle}.map`);
  if (!sources.includes("/src/App.tsx")) {
    throw new Error(`The ${platform} source map lacks /src/App.tsx: its path format has changed`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(", ")}`);
  }
  const { size } = statSync(`${OUTPUT_DIRECTORY}/${bundle}`);
  console.log(`${platform}: ${size} bytes of bytecode, no development module`);
}

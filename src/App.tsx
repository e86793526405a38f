import { ExpoRoot } from "expo-router";
import { type Adapters, AdaptersContext } from "@/adapters/adapters";

const routes = require.context("./app");

export function App({ adapters }: { adapters: Adapters }) {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routes} />
    </AdaptersContext>
  );
}

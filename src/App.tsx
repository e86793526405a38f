import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { type Adapters, AdaptersContext } from "@/adapters/adapters";

const routes = require.context("./app");

type Props = { adapters: Adapters; children?: ReactNode };

/** `children` are rendered above the routes. */
export function App({ adapters, children }: Props) {
  return (
    <AdaptersContext value={adapters}>
      <KeyboardProvider>
        <ExpoRoot context={routes} />
        {children}
      </KeyboardProvider>
    </AdaptersContext>
  );
}

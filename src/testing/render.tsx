import { onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AdaptersContext } from "@/adapters/adapters";
import { queryClient } from "@/services/queryClient";
import { fakeAdapters } from "../../dev/fakeAdapters";

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Returns the providers that a component or hook needs. `adapters` replaces some stand-ins. */
export function createWrapper(adapters = {}) {
  const allAdapters = { ...fakeAdapters, ...adapters };
  return function Wrapper({ children }) {
    return (
      <AdaptersContext value={allAdapters}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>
        </QueryClientProvider>
      </AdaptersContext>
    );
  };
}

export function HeaderlessStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}

export function renderComponent(element, { adapters = {} } = {}) {
  return render(element, { wrapper: createWrapper(adapters) });
}

/** Renders `element` as a screen that can open sign-in or the paywall, and enables fake timers. */
export function renderScreen(element, { adapters = {} } = {}) {
  const routes = {
    _layout: HeaderlessStack,
    index: () => element,
    paywall: () => null,
    "sign-in": () => null,
  };
  return renderRouter(routes, { wrapper: createWrapper(adapters) });
}

export function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
}

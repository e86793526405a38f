import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { AlertBanner } from "@/components/alerts/AlertBanner";
import { AppEffects } from "@/components/app/AppEffects";
import { SnackbarHost } from "@/components/ui/SnackbarHost";
import { colors } from "@/constants/theme";
import { useAppStartup } from "@/hooks/useAppStartup";
import { persistOptions, queryClient } from "@/services/queryClient";

export { ErrorBoundary } from "@/components/app/ErrorBoundary";

/** Keeps the tabs below a screen that a deep link opens on a cold start. */
export const unstable_settings = { anchor: "(tabs)" };

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

export default function RootLayout() {
  const isReady = useAppStartup();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <StatusBar style="light" />
        <ThemeProvider value={navigationTheme}>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="paywall" options={{ animation: "slide_from_bottom" }} />
          </Stack>
        </ThemeProvider>
        <AlertBanner />
        <SnackbarHost />
        <AppEffects />
      </PersistQueryClientProvider>
    </GestureHandlerRootView>
  );
}

import { Redirect, usePathname } from "expo-router";
import type { ReactNode } from "react";
import { usePreferencesStore } from "@/stores/preferencesStore";

/** Redirects only Today to an incomplete onboarding, so that a deep link opens its own screen. */
export function OnboardingGate({ children }: { children: ReactNode }) {
  const isComplete = usePreferencesStore((preferences) => preferences.hasCompletedOnboarding);
  const pathname = usePathname();
  return !isComplete && pathname === "/" ? <Redirect href="/onboarding" /> : children;
}

import { BarlowCondensed_600SemiBold } from "@expo-google-fonts/barlow-condensed/600SemiBold";
import { loadAsync as loadFonts } from "expo-font";
import { useLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { i18n } from "@/locales/i18n";
import { restoreAuthSession } from "@/services/authSession";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { useAdapters } from "./useAdapters";

void SplashScreen.preventAutoHideAsync();

/** Loads from the phone what the first screen needs, and returns whether that has finished. */
export function useAppStartup(): boolean {
  const { tokenStorage } = useAdapters();
  const [isReady, setIsReady] = useState(false);
  useLanguagePreference();

  useEffect(() => {
    void Promise.allSettled([
      loadFonts({ BarlowCondensed_600SemiBold }),
      usePreferencesStore.persist.rehydrate(),
      restoreAuthSession(tokenStorage),
    ]).then(() => setIsReady(true));
  }, [tokenStorage]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return isReady;
}

function useLanguagePreference(): void {
  const [phoneLocale] = useLocales();
  const phoneLanguage = phoneLocale.languageCode === "zh" ? "zh" : "en";
  const language = usePreferencesStore((preferences) => preferences.language) ?? phoneLanguage;
  useEffect(() => void i18n.changeLanguage(language), [language]);
}

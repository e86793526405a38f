import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { showSnackbar } from "@/stores/snackbarStore";

/** Returns a function that opens a web or `mailto:` URL, and says so when no app can. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  return (url) => {
    openURL(url).catch(() => showSnackbar(t("account.about.openFailed"), { tone: "error" }));
  };
}

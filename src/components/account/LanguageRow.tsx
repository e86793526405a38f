import { GlobalIcon } from "@solar-icons/react-native/linear/global";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { type Option, OptionSheet } from "@/components/ui/OptionSheet";
import { updatePreferences, usePreferencesStore } from "@/stores/preferencesStore";
import type { Language } from "@/types/language";

export function LanguageRow() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLanguage = usePreferencesStore((preferences) => preferences.language);
  // Each language is named in itself, so that its readers can find it from the other one.
  const options: Option<Language | null>[] = [
    { value: null, label: t("account.language.system") },
    { value: "zh", label: "繁體中文" },
    { value: "en", label: "English" },
  ];
  return (
    <>
      <ListRow
        icon={GlobalIcon}
        title={t("account.language.title")}
        value={options.find((option) => option.value === selectedLanguage)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title={t("account.language.title")}
        options={options}
        value={selectedLanguage}
        onChange={(language) => updatePreferences({ language })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

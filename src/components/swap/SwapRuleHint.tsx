import { InfoCircleIcon } from "@solar-icons/react-native/linear/info-circle";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RulesSheet } from "@/components/community/RulesSheet";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { sizes, spacing } from "@/constants/theme";

/** States Swap's rule in one line. A press shows all the community rules. */
export function SwapRuleHint() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.row}>
        <Icon icon={InfoCircleIcon} color="textSecondary" size={sizes.iconSmall} />
        <AppText variant="secondary" color="textSecondary" style={styles.text}>
          {t("swap.rule")}
        </AppText>
      </Touchable>
      <RulesSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  text: { flex: 1 },
});

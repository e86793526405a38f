import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { Touchable } from "@/components/ui/Touchable";
import { sizes, spacing } from "@/constants/theme";
import { useOpenLegalPage } from "@/hooks/useOpenLegalPage";

const LEGAL_PAGES = ["terms", "privacy"] as const;

export function PaywallLegalLinks() {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Row justify="center" gap={0} style={styles.links}>
      {LEGAL_PAGES.map((page) => (
        <Touchable key={page} role="link" onPress={() => openLegalPage(page)} style={styles.link}>
          <AppText variant="caption" color="textSecondary" style={styles.label}>
            {t(`pro.legal.${page}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, which would leave a gap under the terms.
  links: { marginTop: -spacing.lg },
  link: { minHeight: sizes.touchTarget, justifyContent: "center", paddingHorizontal: spacing.md },
  label: { textDecorationLine: "underline" },
});

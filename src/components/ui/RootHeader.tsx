import { UserCircleIcon } from "@solar-icons/react-native/linear/user-circle";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "@/constants/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

type Props = { title: string; subtitle?: string; actions?: ReactNode };

/** The header of a tab's root screen. */
export function RootHeader({ title, subtitle, actions }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={styles.header}>
      <Row align="baseline" style={styles.titles}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
        )}
      </Row>
      {actions}
      <IconButton
        icon={UserCircleIcon}
        label={t("common.account")}
        variant="filled"
        onPress={() => router.push("/account")}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    marginTop: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  titles: { flex: 1 },
  subtitle: { flexShrink: 1 },
});

import { AltArrowLeftIcon } from "@solar-icons/react-native/linear/alt-arrow-left";
import { CloseIcon } from "@solar-icons/react-native/linear/close";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { maxFontScale, sizes, spacing } from "@/constants/theme";
import { goBack } from "@/utils/navigation";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

type Props = {
  /** Text, or an element that replaces the title. */
  title?: ReactNode;
  actions?: ReactNode;
  /** Shows a close button instead of the back arrow. */
  modal?: boolean;
  onBack?: () => void;
};

export function StackHeader({ title, actions, modal = false, onBack = goBack }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.xs} style={styles.header}>
      <Row style={styles.side}>
        <IconButton
          icon={modal ? CloseIcon : AltArrowLeftIcon}
          label={modal ? t("common.close") : t("common.back")}
          onPress={() => onBack()}
        />
      </Row>
      <View style={styles.title}>
        {typeof title === "string" ? (
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <Row gap={0} justify="flex-end" style={styles.side}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.sm },
  side: { flex: 1, minWidth: sizes.touchTarget },
  title: { flexShrink: 1 },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { type ColorName, colors, radii, spacing } from "@/constants/theme";

type Props = {
  /** Null for a message of a deleted account. */
  text: string | null;
  isOwn?: boolean;
  /** For text that no one else can read: held, hidden or not sent. */
  isOutlined?: boolean;
};

const TEXT_COLORS = {
  own: "textOnAccent",
  other: "text",
  outlined: "textSecondary",
} satisfies Record<string, ColorName>;

export function MessageBubble({ text, isOwn = false, isOutlined = false }: Props) {
  const { t } = useTranslation();
  const filledVariant = isOwn ? "own" : "other";
  const variant = isOutlined || text === null ? "outlined" : filledVariant;
  return (
    <View style={[styles.bubble, styles[variant], isOwn ? styles.rightTail : styles.leftTail]}>
      <AppText color={TEXT_COLORS[variant]}>{text ?? t("chat.deleted")}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  leftTail: { borderTopLeftRadius: spacing.xs },
  rightTail: { borderTopRightRadius: spacing.xs },
  own: { backgroundColor: colors.accent },
  other: { backgroundColor: colors.surface },
  outlined: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.neutral },
});

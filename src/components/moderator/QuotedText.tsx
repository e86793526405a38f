import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { colors, radii, spacing } from "@/constants/theme";

type Props = { text: string; caption?: string; muted?: boolean; numberOfLines?: number };

export function QuotedText({ text, caption, muted = false, numberOfLines }: Props) {
  return (
    <View style={styles.frame}>
      {caption !== undefined && (
        <AppText variant="captionBold" color="textMuted">
          {caption}
        </AppText>
      )}
      <AppText color={muted ? "textMuted" : "text"} numberOfLines={numberOfLines}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
});

import { InfoCircleIcon } from "@solar-icons/react-native/linear/info-circle";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { radii, sizes, spacing } from "@/constants/theme";
import type { Action } from "./action";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconComponent } from "./Icon";
import { Row } from "./Row";
import { TONES } from "./tones";

type Props = {
  message: string;
  icon?: IconComponent;
  tone?: "neutral" | "accent" | "danger" | "success";
  action?: Action;
  style?: StyleProp<ViewStyle>;
};

export function NoticeStrip({
  message,
  icon = InfoCircleIcon,
  tone = "neutral",
  action,
  style,
}: Props) {
  const { backgroundColor, color } = TONES[tone];
  return (
    <Row aria-live="polite" style={[styles.strip, { backgroundColor }, style]}>
      <Icon icon={icon} color={color} size={18} />
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          small
          variant="link"
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: sizes.control, paddingHorizontal: spacing.md, borderRadius: radii.button },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { marginRight: -spacing.md },
});

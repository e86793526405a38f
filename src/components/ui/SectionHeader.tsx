import { AltArrowRightIcon } from "@solar-icons/react-native/linear/alt-arrow-right";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { sizes, spacing } from "@/constants/theme";
import type { Action } from "./action";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

type Props = { title: string; detail?: string; action?: Action; style?: StyleProp<ViewStyle> };

export function SectionHeader({ title, detail, action, style }: Props) {
  return (
    <Row style={[styles.header, style]}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText compact variant="secondary" color="textSecondary">
          {detail}
        </AppText>
      )}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="secondary" color="textSecondary">
            {action.label}
          </AppText>
          <Icon icon={AltArrowRightIcon} color="textSecondary" size={sizes.iconSmall} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -spacing.md,
    paddingLeft: spacing.md,
  },
});

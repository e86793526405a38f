import { CheckIcon } from "@solar-icons/react-native/linear/check";
import { selectionAsync } from "expo-haptics";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Circle } from "@/components/ui/Circle";
import { Icon } from "@/components/ui/Icon";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { TeamGradient } from "@/components/ui/TeamGradient";
import { TEAMS } from "@/constants/teams";
import { colors, sizes, spacing } from "@/constants/theme";
import { useTeamName } from "@/hooks/useTeamName";

/** Below this window height, smaller options keep all six clubs in view. */
const COMPACT_WINDOW_HEIGHT = 780;

type Props = { value: string | null; onChange: (teamId: string) => void };

/** The league's clubs in a two-column grid. */
export function TeamPicker({ value, onChange }: Props) {
  const getTeamName = useTeamName();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View role="radiogroup" style={styles.grid}>
      {TEAMS.map(({ id }) => {
        const isSelected = id === value;
        return (
          <Card
            key={id}
            role="radio"
            aria-label={getTeamName(id, "fullName")}
            aria-checked={isSelected}
            variant={isSelected ? "selected" : "filled"}
            style={[styles.option, isCompact && styles.compactOption]}
            onPress={() => {
              void selectionAsync();
              onChange(id);
            }}
          >
            {isSelected && <TeamGradient teamId={id} />}
            <TeamBadge teamId={id} size={isCompact ? 44 : 64} />
            <AppText variant="bodyBold" align="center">
              {getTeamName(id, isCompact ? "name" : "fullName")}
            </AppText>
            {isSelected && (
              <Circle size={sizes.icon} backgroundColor={colors.accent} style={styles.checkMark}>
                <Icon icon={CheckIcon} size={14} color="textOnAccent" strokeWidth={2.5} />
              </Circle>
            )}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  option: {
    flexBasis: "40%",
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  compactOption: { gap: spacing.xs, paddingVertical: spacing.md },
  checkMark: { position: "absolute", top: spacing.md, right: spacing.md },
});

import { StyleSheet, type ViewProps } from "react-native";
import { Row } from "@/components/ui/Row";
import { colors } from "@/constants/theme";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";

type Props = ViewProps & { teamId: string; gap?: number };

/** A table row about a club or one of its players, highlighted for the favorite team. */
export function TeamRow({ teamId, style, ...props }: Props) {
  const isFavorite = useFavoriteTeamId() === teamId;
  return (
    <Row
      aria-selected={isFavorite}
      style={[styles.row, isFavorite && styles.favorite, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  favorite: { backgroundColor: colors.accentTintLight },
});

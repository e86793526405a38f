import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { spacing } from "@/constants/theme";
import { MISSING_VALUE } from "@/utils/numberFormat";

/** A value under its caption. The fields of a row have equal widths. */
export function TicketField({ label, value }: { label: string; value: string | undefined }) {
  return (
    <View accessible style={styles.field}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="bodyBold" color={value ? "text" : "textMuted"}>
        {value || MISSING_VALUE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: spacing.xxs, paddingRight: spacing.xs },
});

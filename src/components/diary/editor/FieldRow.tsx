import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { FieldError } from "@/components/ui/TextField";
import { sizes, spacing } from "@/constants/theme";
import type { DiaryFormValues } from "@/utils/diaryForm";

export type FieldProps = { control: Control<DiaryFormValues> };

type Props = { icon: IconComponent; label: string; error?: string; children: ReactNode };

/** A labeled row of the editor's list, with its error below. */
export function FieldRow({ icon, label, error, children }: Props) {
  return (
    <View style={[styles.field, error !== undefined && styles.invalid]}>
      <Row gap={spacing.md} style={styles.row}>
        <Icon icon={icon} color={error ? "danger" : "textSecondary"} size={22} />
        <AppText aria-hidden compact>
          {label}
        </AppText>
        <Row justify="flex-end" style={styles.control}>
          {children}
        </Row>
      </Row>
      <FieldError message={error} />
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  input: { flex: 1, textAlign: "right" },
});

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg },
  invalid: { paddingBottom: spacing.md },
  row: { minHeight: sizes.header },
  control: { flex: 1 },
});

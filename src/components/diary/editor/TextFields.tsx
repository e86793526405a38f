import { ArmchairIcon } from "@solar-icons/react-native/linear/armchair";
import { WalletIcon } from "@solar-icons/react-native/linear/wallet";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { BareInput } from "@/components/ui/TextField";
import { MAX_NOTE_LENGTH } from "@/constants/diary";
import { spacing, typography } from "@/constants/theme";
import { getLengthError, getSpendingError } from "@/utils/diaryForm";
import { countCharacters } from "@/utils/diaryInput";
import { type FieldProps, FieldRow, fieldStyles } from "./FieldRow";

/** Reports excess text while the fan types. `maxLength` would silently truncate pasted text. */
function useLimitedText(control: FieldProps["control"], name: "seat" | "note") {
  const { t } = useTranslation();
  const validate = (text: string) => getLengthError(t, name, text);
  const { ref, value, onChange } = useController({ control, name, rules: { validate } }).field;
  return { ref, value, onChange, error: validate(value) };
}

export function SeatField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { ref, value, onChange, error } = useLimitedText(control, "seat");
  return (
    <FieldRow icon={ArmchairIcon} label={t("diary.fields.seat")} error={error}>
      <BareInput
        ref={ref}
        label={t("diary.fields.seat")}
        placeholder={t("diary.editor.seatPlaceholder")}
        value={value}
        enterKeyHint="done"
        onChangeText={onChange}
        style={fieldStyles.input}
      />
    </FieldRow>
  );
}

export function SpendingField({ control }: FieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: "spendingText",
    rules: { validate: (text) => getSpendingError(t, text) },
  });
  return (
    <FieldRow
      icon={WalletIcon}
      label={t("diary.fields.spending")}
      error={fieldState.error?.message}
    >
      <BareInput
        ref={ref}
        label={t("diary.fields.spending")}
        placeholder="0"
        value={value}
        inputMode="numeric"
        onChangeText={onChange}
        style={[fieldStyles.input, styles.amount]}
      />
      <AppText compact variant="secondary" color="textSecondary">
        {t("diary.editor.currency")}
      </AppText>
    </FieldRow>
  );
}

export function NoteField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { ref, value, onChange } = useLimitedText(control, "note");
  return (
    <>
      <SectionHeader
        title={t("diary.fields.note")}
        detail={`${countCharacters(value)} / ${MAX_NOTE_LENGTH}`}
      />
      <Card padded={false}>
        <BareInput
          ref={ref}
          multiline
          label={t("diary.fields.note")}
          placeholder={t("diary.editor.notePlaceholder")}
          value={value}
          onChangeText={onChange}
          style={styles.note}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  amount: {
    fontFamily: typography.numeralMedium.fontFamily,
    fontSize: typography.numeralMedium.fontSize,
  },
  note: { minHeight: 112, padding: spacing.lg, textAlignVertical: "top" },
});

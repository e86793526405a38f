import { AddIcon } from "@solar-icons/react-native/linear/add";
import { CloseIcon } from "@solar-icons/react-native/linear/close";
import { UsersGroupRoundedIcon } from "@solar-icons/react-native/linear/users-group-rounded";
import { useMemo } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { BareInput } from "@/components/ui/TextField";
import { spacing } from "@/constants/theme";
import { useDiaryEntries } from "@/hooks/useDiary";
import { getCompanionsError, mergeCompanions, suggestCompanions } from "@/utils/diaryForm";
import { splitRecordByCompanion } from "@/utils/diaryInsights";
import { type FieldProps, FieldRow, fieldStyles } from "./FieldRow";

export function CompanionsField({ control }: FieldProps) {
  const { t } = useTranslation();
  const entries = useDiaryEntries();
  const earlierNames = useMemo(
    () => splitRecordByCompanion(entries).map(({ subject }) => subject),
    [entries],
  );
  const { value: names, onChange: setNames } = useController({ control, name: "companions" }).field;
  const {
    ref,
    value: text,
    onChange: setText,
  } = useController({
    control,
    name: "companionText",
    rules: {
      validate: (value, { companions }) =>
        getCompanionsError(t, mergeCompanions(companions, value)),
    },
  }).field;
  const error = getCompanionsError(t, mergeCompanions(names, text));
  const suggestions = suggestCompanions(earlierNames, names, text);

  function addNames(addedText: string) {
    setNames(mergeCompanions(names, addedText));
    setText("");
  }

  function handleSubmitEditing() {
    if (text === "") Keyboard.dismiss();
    else if (!error) addNames(text);
  }

  return (
    <View>
      <FieldRow icon={UsersGroupRoundedIcon} label={t("diary.fields.companions")} error={error}>
        <BareInput
          ref={ref}
          label={t("diary.fields.companions")}
          placeholder={t("diary.editor.companionPlaceholder")}
          value={text}
          autoCapitalize="words"
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={setText}
          onSubmitEditing={handleSubmitEditing}
          style={fieldStyles.input}
        />
      </FieldRow>
      {names.length + suggestions.length > 0 && (
        <View style={styles.chips}>
          {names.map((name) => (
            <Chip
              key={name}
              selected
              label={name}
              aria-label={t("diary.editor.removeCompanion", { name })}
              trailingIcon={CloseIcon}
              onPress={() => setNames(names.filter((otherName) => otherName !== name))}
            />
          ))}
          {suggestions.map((name) => (
            <Chip
              key={name}
              label={name}
              aria-label={t("diary.editor.addCompanion", { name })}
              icon={AddIcon}
              onPress={() => addNames(name)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});

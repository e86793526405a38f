import { ArrowUpIcon } from "@solar-icons/react-native/linear/arrow-up";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions } from "react-native";
import { Circle } from "@/components/ui/Circle";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { BareInput } from "@/components/ui/TextField";
import { colors, sizes, spacing } from "@/constants/theme";

const MAX_INPUT_HEIGHT = 120;

type Props = {
  label: string;
  placeholder?: string;
  value: string;
  maxLength: number;
  disabled?: boolean;
  sending?: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
};

/** Only the button sends, because the return key also confirms a Chinese input composition. */
export function ComposerInput({
  label,
  placeholder = label,
  disabled = false,
  sending = false,
  onSend,
  ...inputProps
}: Props) {
  const { t } = useTranslation();
  const hasLargeText = useWindowDimensions().fontScale > 1;
  return (
    <Row align="flex-end">
      <BareInput
        multiline
        label={label}
        placeholder={placeholder}
        readOnly={disabled}
        aria-disabled={disabled}
        style={[
          styles.input,
          inputProps.value === "" && !hasLargeText && styles.emptyInput,
          disabled && styles.disabled,
        ]}
        {...inputProps}
      />
      {sending ? (
        <Circle size={sizes.touchTarget} backgroundColor={colors.accent}>
          <ActivityIndicator aria-label={t("common.loading")} color={colors.textOnAccent} />
        </Circle>
      ) : (
        <IconButton
          variant="accent"
          icon={ArrowUpIcon}
          label={t("community.send")}
          disabled={disabled || inputProps.value.trim() === ""}
          onPress={() => onSend()}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.6 },
  emptyInput: { height: sizes.touchTarget },
});

import { type Ref, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { colors, maxFontScale, radii, sizes, spacing, typography } from "@/constants/theme";
import { AppText } from "./AppText";
import { Row } from "./Row";

type InputProps = TextInputProps & { label: string; ref?: Ref<TextInput> };

/** An unframed input in the app's colors. `label` is its accessibility label. */
export function BareInput({ label, style, ...props }: InputProps) {
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={maxFontScale.standard}
      style={[styles.input, style]}
      {...props}
    />
  );
}

/** Also announces `message`: iOS has no live regions, and the focus stays on the pressed button. */
export function FieldError({ message }: { message: string | undefined }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="secondary" color="danger">
      {message}
    </AppText>
  );
}

type Props = InputProps & {
  error?: string;
  hint?: string;
  /** Shows the length of `value` against `maxLength`. */
  showCounter?: boolean;
};

export function TextField({ error, hint, showCounter, onFocus, onBlur, style, ...props }: Props) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Row aria-hidden justify="space-between">
        <AppText variant="secondaryBold" color="textSecondary">
          {props.label}
        </AppText>
        {showCounter && (
          <AppText variant="caption" color="textMuted">
            {props.value?.length ?? 0} / {props.maxLength}
          </AppText>
        )}
      </Row>
      <BareInput
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.frame,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...props}
      />
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    color: colors.text,
    fontSize: typography.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  field: { gap: spacing.sm, marginBottom: spacing.xs },
  frame: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 104, textAlignVertical: "top" },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});

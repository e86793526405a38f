import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { BareInput } from "@/components/ui/TextField";
import { colors, radii } from "@/constants/theme";
import { CODE_LENGTH, parseCodeInput } from "@/utils/signInInput";

type Props = { value: string; invalid: boolean; onChange: (code: string) => void };

/** One transparent input over a box per digit, so that paste and autofill work as in any field. */
export function CodeInput({ value, invalid, onChange }: Props) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === value.length && styles.active,
              invalid && styles.invalid,
            ]}
          >
            <AppText variant="numeralMedium" style={styles.digit}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <BareInput
        label={t("signIn.code.label")}
        value={value}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor="transparent"
        style={styles.input}
        onChangeText={(text) => onChange(parseCodeInput(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 62,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  digit: { fontSize: 32, lineHeight: 38 },
  input: { position: "absolute", inset: 0, color: colors.backgroundTransparent },
});

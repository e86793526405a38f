import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "@/constants/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { FieldError } from "./TextField";

type Props = {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  loading?: boolean;
  /** Why the confirmed action failed. A snackbar would be hidden behind the dialog. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger = false,
  loading = false,
  error,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const { t } = useTranslation();
  if (!visible) return null;
  return (
    <Overlay position="center" onClose={onCancel}>
      <ScrollView
        role="alertdialog"
        aria-label={title}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="subtitle" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
        {children}
        <FieldError message={error} />
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={danger ? "danger" : "primary"}
            loading={loading}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="text"
            onPress={() => onCancel()}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: "86%",
    maxWidth: 340,
    maxHeight: "80%",
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  buttons: { gap: spacing.xs, marginTop: spacing.md },
});

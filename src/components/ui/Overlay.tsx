import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { colors } from "@/constants/theme";

type Props = { position: "center" | "flex-end"; onClose: () => void; children: ReactNode };

/**
 * The modal layer under sheets and dialogs. A backdrop press or Android's back calls `onClose`.
 * `Modal` itself is not animated: iOS refuses to present a dialog during a sheet's exit transition.
 */
export function Overlay({ position, onClose, children }: Props) {
  const { t } = useTranslation();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Animated.View entering={FadeIn.duration(180)} style={styles.backdrop} />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.container, { justifyContent: position }]}
      >
        <Pressable
          aria-label={t("common.dismiss")}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: "center" },
});

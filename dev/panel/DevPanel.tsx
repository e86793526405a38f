import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Sheet } from "@/components/ui/Sheet";
import { colors, radii } from "@/constants/theme";
import { AccountSection } from "./AccountSection";
import { CameraSection } from "./CameraSection";
import { GameControls } from "./GameControls";
import { LocationSection } from "./LocationSection";
import { PushSection } from "./PushSection";
import { StoreSection } from "./StoreSection";

export const DEV_PANEL_HANDLE_ID = "dev-panel-handle";

/** Controls for the stand-ins, behind a handle in the screen's right margin. */
export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        id={DEV_PANEL_HANDLE_ID}
        role="button"
        aria-label="Dev panel"
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.handleBar} />
      </Pressable>
      <Sheet title="Dev panel" visible={isOpen} onClose={() => setIsOpen(false)}>
        <AccountSection />
        <GameControls />
        <PushSection closePanel={() => setIsOpen(false)} />
        <LocationSection />
        <CameraSection />
        <StoreSection />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    top: "45%",
    right: 0,
    width: 16,
    height: 64,
    alignItems: "center",
  },
  handleBar: { flex: 1, width: 5, borderRadius: radii.pill, backgroundColor: colors.inPlay },
});

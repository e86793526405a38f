import { type CSSProperties, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { colors, radii, spacing } from "@/constants/theme";
import { DEV_PANEL_HANDLE_ID } from "./panel/DevPanel";

/** Loads this page again in a phone-sized iframe, so that sheets and window sizes match a phone. */
export function PhoneFrame() {
  const frame = useRef<HTMLIFrameElement>(null);

  function openDevPanel() {
    frame.current?.contentDocument?.getElementById(DEV_PANEL_HANDLE_ID)?.click();
  }

  return (
    <div style={pageStyle}>
      <iframe ref={frame} title="Homestand" src={window.location.href} style={frameStyle} />
      <View style={styles.sidebar}>
        <AppText variant="title">Homestand</AppText>
        <AppText color="textSecondary">
          A preview of the phone app, running against a simulated league with invented players.
        </AppText>
        <AppText color="textSecondary">
          The dev panel has the test logins, the emailed sign-in code and the lock screen. It also
          controls the live game, the location and the store. The blue bar on the edge of the screen
          opens it too.
        </AppText>
        <Button label="Open dev panel" onPress={openDevPanel} />
      </View>
    </div>
  );
}

const pageStyle: CSSProperties = {
  display: "flex",
  flex: 1,
  flexWrap: "wrap",
  alignItems: "center",
  justifyContent: "center",
  gap: 40,
  overflowY: "auto",
  background: "black",
};

const frameStyle: CSSProperties = {
  width: 390,
  height: "min(844px, 96vh)",
  border: `1px solid ${colors.border}`,
  borderRadius: radii.sheet,
  background: colors.background,
};

const styles = StyleSheet.create({
  sidebar: { width: 280, gap: spacing.lg },
});

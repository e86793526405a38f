import type { CSSProperties } from "react";
import { colors } from "@/constants/theme";

/** Loads this page again in a phone-sized iframe, so that sheets and window sizes match a phone. */
export function PhoneFrame() {
  return (
    <div style={pageStyle}>
      <iframe title="Homestand" src={window.location.href} style={frameStyle} />
    </div>
  );
}

const pageStyle: CSSProperties = {
  display: "grid",
  flex: 1,
  placeItems: "center",
  background: "black",
};

const frameStyle: CSSProperties = {
  width: 390,
  height: "min(844px, 96vh)",
  border: `1px solid ${colors.border}`,
  borderRadius: 24,
  background: colors.background,
};

import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { colors } from "@/constants/theme";
import { Circle } from "./Circle";
import { Icon, type IconComponent } from "./Icon";

type Props = { icon: IconComponent; size?: number; locked?: boolean };

/** A gold stamp, or a gray one while `locked`. */
export function Medal({ icon, size = 80, locked = false }: Props) {
  return (
    <Circle size={size} backgroundColor={colors.overlayFaint}>
      {!locked && (
        <LinearGradient
          colors={[colors.accentLight, colors.accentDark]}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 0.8, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Circle size={size * 0.86} style={[styles.ring, locked && styles.lockedRing]}>
        <Icon icon={icon} color={locked ? "neutral" : "textOnAccent"} size={size * 0.44} />
      </Circle>
    </Circle>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.overlayDark },
  lockedRing: { borderColor: colors.borderStrong },
});

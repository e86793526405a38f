import type { ComponentType } from "react";
import { View } from "react-native";
import { type ColorName, colors, sizes } from "@/constants/theme";

/** A Solar icon. */
export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

type Props = { icon: IconComponent; size?: number; color?: ColorName; strokeWidth?: number };

/** A decorative icon in a theme color. The enclosing control carries the accessibility label. */
export function Icon({ icon: Glyph, size = sizes.icon, color = "text", strokeWidth }: Props) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

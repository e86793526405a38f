import { Text, type TextProps } from "react-native";
import {
  type ColorName,
  colors,
  maxFontScale,
  type TextVariant,
  typography,
} from "@/constants/theme";

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
};

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...props
}: AppTextProps) {
  const isNumeral = variant.startsWith("numeral");
  return (
    <Text
      maxFontSizeMultiplier={isNumeral ? maxFontScale.compact : maxFontScale.standard}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

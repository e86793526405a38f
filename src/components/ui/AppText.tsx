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
  /** One line that grows only slightly with the system text size: for tables and scoreboards. */
  compact?: boolean;
};

export function AppText({
  variant = "body",
  color = "text",
  align,
  compact = false,
  style,
  ...props
}: AppTextProps) {
  const hasLimitedScale = compact || variant === "title" || variant.startsWith("numeral");
  return (
    <Text
      numberOfLines={compact ? 1 : undefined}
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={hasLimitedScale ? maxFontScale.compact : maxFontScale.standard}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

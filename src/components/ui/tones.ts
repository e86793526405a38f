import { type ColorName, colors } from "@/constants/theme";

/** Background and foreground pairs for tags, icon circles and notices. */
export const TONES = {
  accent: { backgroundColor: colors.accentTint, color: "accent" },
  solid: { backgroundColor: colors.accent, color: "textOnAccent" },
  success: { backgroundColor: colors.winTint, color: "win" },
  danger: { backgroundColor: colors.dangerTint, color: "dangerLight" },
  neutral: { backgroundColor: colors.surfaceRaised, color: "textSecondary" },
  overlay: { backgroundColor: colors.scrim, color: "text" },
} satisfies Record<string, { backgroundColor: string; color: ColorName }>;

export type Tone = keyof typeof TONES;

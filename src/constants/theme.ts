import type { TextStyle } from "react-native";

export const colors = {
  background: "#1C1C1F",
  /** `background` at zero alpha. A fade from `transparent` would pass through black on iOS. */
  backgroundTransparent: "#1C1C1F00",
  surface: "#2A2A2E",
  surfaceTransparent: "#2A2A2E00",
  surfaceRaised: "#3A3A3F",
  border: "#3F3F46",
  borderStrong: "#55555E",
  /** Bars and marks that carry no emphasis. */
  neutral: "#71717A",

  text: "#F4F4F4",
  textSecondary: "#B4B4BC",
  /** Below 4.5:1 contrast on `surfaceRaised`: use `textSecondary` there. */
  textMuted: "#96969F",
  /** Secondary text on a club gradient. */
  textOnGradient: "#E9E9EC",
  textOnAccent: "#1C1C1F",
  white: "#FFFFFF",

  accent: "#F0A020",
  accentLight: "#FFD27F",
  accentDark: "#E08E0B",
  accentDim: "#6B4A12",
  accentTint: "#F0A02026",
  accentTintLight: "#F0A02017",
  accentSurface: "#322A1E",

  live: "#FF6369",
  loss: "#FF6369",
  danger: "#FF6369",
  /** `danger` text with 4.5:1 contrast on `surfaceRaised` and `dangerTint`. */
  dangerLight: "#FF8A8F",
  dangerTint: "#FF636926",
  win: "#3DD68C",
  winTint: "#3DD68C26",

  ball: "#3DD68C",
  strike: "#F0A020",
  inPlay: "#66AAF9",

  /** Translucent fills for controls and strips on a gradient or a photo. */
  overlayFaint: "#FFFFFF10",
  overlayLight: "#FFFFFF24",
  overlayDark: "#00000047",
  scrim: "#000000A6",

  fieldFoulTerritory: "#18261F",
  fieldGrass: "#21513A",
  fieldDirt: "#6D4D2F",
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, button: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  /** Visible height of a chip or small button, inside its `touchTarget`. */
  control: 36,
  header: 52,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  floatingButton: 56,
  /** Bottom padding that lets a list's last row scroll clear of a floating button. */
  floatingButtonClearance: 88,
} as const;

export const shadows = { floating: "0 6px 16px #00000073" } as const;

/** Limits on the system text size: `compact` is for tables, badges and scoreboards. */
export const maxFontScale = { compact: 1.2, standard: 1.8 } as const;

function createNumeralStyle(fontSize: number, lineHeight: number): TextStyle {
  return {
    fontFamily: "BarlowCondensed_600SemiBold",
    fontVariant: ["tabular-nums"],
    fontSize,
    lineHeight,
  };
}

export const typography = {
  title: { fontSize: 28, lineHeight: 36, fontWeight: "700" },
  subtitle: { fontSize: 20, lineHeight: 28, fontWeight: "700" },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: "700" },
  body: { fontSize: 15, lineHeight: 21 },
  bodyBold: { fontSize: 15, lineHeight: 21, fontWeight: "700" },
  secondary: { fontSize: 13, lineHeight: 18 },
  secondaryBold: { fontSize: 13, lineHeight: 18, fontWeight: "700" },
  caption: { fontSize: 11, lineHeight: 15 },
  captionBold: { fontSize: 11, lineHeight: 15, fontWeight: "700" },
  numeralHero: createNumeralStyle(64, 72),
  numeralLarge: createNumeralStyle(40, 46),
  numeralMedium: createNumeralStyle(26, 31),
  numeralSmall: createNumeralStyle(18, 22),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

import { colors } from "./theme";

type LocalizedName = { en: string; zh: string };

export type Team = {
  /** The league's club code. */
  id: string;
  glyph: string;
  glyphColor: string;
  badgeColor: string;
  gradientColor: string;
  fullName: LocalizedName;
  /** The name on scoreboards and in lists. */
  name: LocalizedName;
  /** The name where only two Chinese characters fit. */
  shortName: LocalizedName;
};

/** Bundled with the app, so that onboarding works without the server. */
export const TEAMS: readonly Team[] = [
  {
    id: "ACN011",
    glyph: "象",
    glyphColor: colors.background,
    badgeColor: "#F9CC01",
    gradientColor: "#806608",
    fullName: { en: "CTBC Brothers", zh: "中信兄弟" },
    name: { en: "Brothers", zh: "中信兄弟" },
    shortName: { en: "Brothers", zh: "兄弟" },
  },
  {
    id: "ADD011",
    glyph: "獅",
    glyphColor: colors.background,
    badgeColor: "#F07A1E",
    gradientColor: "#8F430E",
    fullName: { en: "Uni-President Lions", zh: "統一7-ELEVEn獅" },
    name: { en: "Lions", zh: "統一獅" },
    shortName: { en: "Lions", zh: "統一" },
  },
  {
    id: "AJL011",
    glyph: "猿",
    glyphColor: colors.white,
    badgeColor: "#9B1B3F",
    gradientColor: "#6E1630",
    fullName: { en: "Rakuten Monkeys", zh: "樂天桃猿" },
    name: { en: "Monkeys", zh: "樂天桃猿" },
    shortName: { en: "Monkeys", zh: "樂天" },
  },
  {
    id: "AEO011",
    glyph: "悍",
    glyphColor: colors.white,
    badgeColor: "#1462B8",
    gradientColor: "#0F4684",
    fullName: { en: "Fubon Guardians", zh: "富邦悍將" },
    name: { en: "Guardians", zh: "富邦悍將" },
    shortName: { en: "Guardians", zh: "富邦" },
  },
  {
    id: "AAA011",
    glyph: "龍",
    glyphColor: colors.white,
    badgeColor: "#D7192F",
    gradientColor: "#8E1523",
    fullName: { en: "Wei Chuan Dragons", zh: "味全龍" },
    name: { en: "Dragons", zh: "味全龍" },
    shortName: { en: "Dragons", zh: "味全" },
  },
  {
    id: "AKP011",
    glyph: "鷹",
    glyphColor: colors.white,
    badgeColor: "#0E7357",
    gradientColor: "#0B523F",
    fullName: { en: "TSG Hawks", zh: "台鋼雄鷹" },
    name: { en: "Hawks", zh: "台鋼雄鷹" },
    shortName: { en: "Hawks", zh: "台鋼" },
  },
];

const NEUTRAL_TEAM: Team = {
  id: "",
  glyph: "球",
  glyphColor: colors.white,
  badgeColor: colors.borderStrong,
  gradientColor: colors.border,
  fullName: { en: "Other club", zh: "其他球隊" },
  name: { en: "Other club", zh: "其他球隊" },
  shortName: { en: "Other", zh: "其他" },
};

/** Returns a neutral team when `teamId` is absent, or names a former or unknown club. */
export function getTeam(teamId: string | null | undefined): Team {
  return TEAMS.find((team) => team.id === teamId) ?? NEUTRAL_TEAM;
}

import { Circle, HStack, Image, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  contentTransition,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
} from "@expo/ui/swift-ui/modifiers";
import type { LiveActivityEnvironment, LiveActivityLayout } from "expo-widgets";
import type { LiveScore, LiveScoreSituation, LiveScoreTeam } from "@/types/alerts";

type TeamStyle = { glyph: string; glyphColor: string; badge: string; gradient: string };

/**
 * The lock screen and Dynamic Island views. The directive compiles this function to a string for
 * the widget extension, where it can use only its own declarations and `@expo/ui`. So it repeats
 * the colors of `constants/`, and avoids syntax that needs a Babel helper, such as spread.
 */
export function LiveScoreLayout(
  score: LiveScore,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  "widget";
  const colors = { text: "#F4F4F4", secondary: "#B4B4BC", accent: "#F0A020", empty: "#55555E" };
  const teamStyles: Record<string, TeamStyle> = {
    AAA011: { glyph: "龍", glyphColor: "#FFFFFF", badge: "#D7192F", gradient: "#8E1523" },
    ACN011: { glyph: "象", glyphColor: "#1C1C1F", badge: "#F9CC01", gradient: "#806608" },
    ADD011: { glyph: "獅", glyphColor: "#1C1C1F", badge: "#F07A1E", gradient: "#8F430E" },
    AEO011: { glyph: "悍", glyphColor: "#FFFFFF", badge: "#1462B8", gradient: "#0F4684" },
    AJL011: { glyph: "猿", glyphColor: "#FFFFFF", badge: "#9B1B3F", gradient: "#6E1630" },
    AKP011: { glyph: "鷹", glyphColor: "#FFFFFF", badge: "#0E7357", gradient: "#0B523F" },
  };
  const otherStyle = { glyph: "球", glyphColor: "#FFFFFF", badge: "#55555E", gradient: "#3F3F46" };
  const { away, home, situation } = score;
  const isStale = !score.is_over && (score.is_stale || environment.isStale);

  function getTeamStyle(team: LiveScoreTeam): TeamStyle {
    return teamStyles[team.id] ?? otherStyle;
  }

  function renderText(text: string, size: number, color = colors.text) {
    const modifiers = [
      font({ size, weight: "semibold" }),
      monospacedDigit(),
      foregroundStyle(color),
      lineLimit(1),
      minimumScaleFactor(0.6),
      contentTransition("numericText"),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderCircle(size: number, color: string) {
    return <Circle modifiers={[foregroundStyle(color), frame({ width: size, height: size })]} />;
  }

  function renderBadge(team: LiveScoreTeam, size: number) {
    const style = getTeamStyle(team);
    return (
      <ZStack>
        {renderCircle(size, style.badge)}
        {renderText(style.glyph, size * 0.52, style.glyphColor)}
      </ZStack>
    );
  }

  function renderTeam(team: LiveScoreTeam, badgeSize: number) {
    return (
      <VStack spacing={4} modifiers={[frame({ width: badgeSize * 1.6 })]}>
        {renderBadge(team, badgeSize)}
        {renderText(team.name, 12)}
      </VStack>
    );
  }

  function renderRuns(team: LiveScoreTeam, size: number) {
    const isTrailing = (team.score ?? 0) < Math.max(away.score ?? 0, home.score ?? 0);
    const color = isTrailing || isStale ? colors.secondary : colors.text;
    return renderText(String(team.score ?? "–"), size, color);
  }

  function renderBase(isOccupied: boolean) {
    const color = isOccupied ? colors.accent : colors.empty;
    return <Image systemName="diamond.fill" size={16} color={color} />;
  }

  function renderSituation({ half, bases, outs }: LiveScoreSituation) {
    const arrow = half === "top" ? "arrowtriangle.up.fill" : "arrowtriangle.down.fill";
    return (
      <VStack spacing={4}>
        <HStack spacing={4}>
          <Image systemName={arrow} size={9} color={colors.text} />
          {renderText(score.status_text, 13)}
        </HStack>
        <VStack spacing={-6}>
          {renderBase(bases.second)}
          <HStack spacing={6}>
            {renderBase(bases.third)}
            {renderBase(bases.first)}
          </HStack>
        </VStack>
        <HStack spacing={4}>
          {renderCircle(7, outs >= 1 ? colors.text : colors.empty)}
          {renderCircle(7, outs >= 2 ? colors.text : colors.empty)}
          {outs >= 3 && renderCircle(7, colors.text)}
        </HStack>
      </VStack>
    );
  }

  function renderStatus() {
    return situation ? renderSituation(situation) : renderText(score.status_text, 15);
  }

  function renderFooter() {
    if (isStale) return renderText(score.stale_text, 13, colors.accent);
    if (!situation) return null;
    return (
      <ZStack modifiers={[padding({ horizontal: 8 })]}>
        <HStack>
          {renderText(away.player_text, 13)}
          <Spacer />
          {renderText(home.player_text, 13)}
        </HStack>
        {renderText(`${situation.balls}-${situation.strikes}`, 15)}
      </ZStack>
    );
  }

  function renderCompactScore(team: LiveScoreTeam) {
    return (
      <HStack spacing={5}>
        {team === away && renderBadge(team, 22)}
        {renderRuns(team, 17)}
        {team === home && renderBadge(team, 22)}
      </HStack>
    );
  }

  const bannerModifiers = [
    padding({ horizontal: 12, vertical: 14 }),
    background({
      type: "linearGradient",
      colors: [getTeamStyle(away).gradient, "#2A2A2E", getTeamStyle(home).gradient],
      startPoint: { x: 0, y: 0.5 },
      endPoint: { x: 1, y: 0.5 },
    }),
    accessibilityElement(),
    accessibilityLabel(
      `${score.score_text}, ${score.status_text}, ${isStale ? score.stale_text : score.situation_text}`,
    ),
  ];

  return {
    banner: (
      <VStack spacing={10} modifiers={bannerModifiers}>
        <HStack spacing={0}>
          {renderTeam(away, 42)}
          <Spacer />
          {renderRuns(away, 44)}
          <VStack modifiers={[frame({ width: 96 })]}>{renderStatus()}</VStack>
          {renderRuns(home, 44)}
          <Spacer />
          {renderTeam(home, 42)}
        </HStack>
        {renderFooter()}
      </VStack>
    ),
    // Apple Watch and CarPlay.
    bannerSmall: (
      <VStack spacing={4} modifiers={[padding({ all: 8 })]}>
        <HStack spacing={16}>
          {renderCompactScore(away)}
          {renderCompactScore(home)}
        </HStack>
        {renderText(isStale ? score.stale_text : score.status_text, 13)}
      </VStack>
    ),
    compactLeading: renderCompactScore(away),
    compactTrailing: renderCompactScore(home),
    minimal:
      away.score === null ? renderBadge(home, 22) : renderText(`${away.score}:${home.score}`, 13),
    expandedLeading: (
      <HStack spacing={2}>
        {renderTeam(away, 36)}
        {renderRuns(away, 36)}
      </HStack>
    ),
    expandedTrailing: (
      <HStack spacing={2}>
        {renderRuns(home, 36)}
        {renderTeam(home, 36)}
      </HStack>
    ),
    expandedCenter: renderStatus(),
    expandedBottom: renderFooter(),
  };
}

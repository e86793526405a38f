import { runInNewContext } from "node:vm";
import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { TEAMS } from "@/constants/teams";
import { colors } from "@/constants/theme";
import { buildLiveScore } from "@/testing/builders/alerts";
import { LiveScoreLayout } from "../LiveScoreLayout";

const VIEW_NAMES = ["Circle", "HStack", "Image", "Spacer", "Text", "VStack", "ZStack"];

/** Evaluates the compiled string with only the globals that the widget extension provides. */
function renderLayout(score, environment = {}) {
  const createNode = (type, props) => ({ type, ...props });
  const globals = {
    ...modifiers,
    ...Object.fromEntries(VIEW_NAMES.map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
  };
  return runInNewContext(`(${LiveScoreLayout})`, globals)(score, environment);
}

function listNodes(node) {
  return node?.type ? [node, ...[node.children].flat().flatMap(listNodes)] : [];
}

function getText(node) {
  const textNodes = listNodes(node).filter(({ type }) => type === "Text");
  return textNodes.map(({ children }) => children).join("|");
}

test.each([
  ["banner", "悍|Guardians|3|Bottom 7th|5|龍|Dragons|P 許承翰|AB 高立辰|2-1"],
  ["bannerSmall", "悍|3|5|龍|Bottom 7th"],
  ["compactLeading", "悍|3"],
  ["compactTrailing", "5|龍"],
  ["minimal", "3:5"],
  ["expandedLeading", "悍|Guardians|3"],
  ["expandedCenter", "Bottom 7th"],
  ["expandedTrailing", "5|龍|Dragons"],
  ["expandedBottom", "P 許承翰|AB 高立辰|2-1"],
])("%s reads %s", (region, expected) => {
  expect(getText(renderLayout(buildLiveScore())[region])).toBe(expected);
});

test("only an occupied base is highlighted", () => {
  const nodes = listNodes(renderLayout(buildLiveScore()).banner);

  const [second, third, first] = nodes
    .filter(({ systemName }) => systemName === "diamond.fill")
    .map(({ color }) => color === colors.accent);

  expect({ first, second, third }).toEqual(buildLiveScore().situation.bases);
});

test.each([
  ["the server", buildLiveScore({ is_stale: true }), {}],
  ["iOS", buildLiveScore(), { isStale: true }],
])("a score that %s marks stale says so", (_, score, environment) => {
  expect(getText(renderLayout(score, environment).banner)).toContain(score.stale_text);
});

test("a game that has not started shows its time and no score", () => {
  const { away, home } = buildLiveScore();
  const score = buildLiveScore({
    away: { ...away, score: null },
    home: { ...home, score: null },
    situation: null,
    status_text: "Starts 18:35",
  });

  expect(getText(renderLayout(score).banner)).toBe("悍|Guardians|–|Starts 18:35|–|龍|Dragons");
});

test.each(TEAMS)("$id has the same glyph and colors as in the app", (team) => {
  const scoreTeam = { ...buildLiveScore().home, id: team.id };

  const { banner } = renderLayout(buildLiveScore({ away: scoreTeam, home: scoreTeam }));

  for (const value of [team.glyph, team.glyphColor, team.badgeColor, team.gradientColor]) {
    expect(JSON.stringify(banner)).toContain(value);
  }
});

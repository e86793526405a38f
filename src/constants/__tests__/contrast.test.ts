import { getTeam, TEAMS } from "../teams";
import { colors } from "../theme";

const WCAG_MINIMUM_RATIO = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => calculateLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ["textMuted", "surface"],
  ["danger", "surface"],
  ["textSecondary", "surfaceRaised"],
  ["dangerLight", "surfaceRaised"],
  ["accent", "surfaceRaised"],
  ["textOnAccent", "accent"],
])("%s has enough contrast on %s", (foreground, background) => {
  expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
    WCAG_MINIMUM_RATIO,
  );
});

describe.each([...TEAMS, getTeam(null)])("$name.en", (team) => {
  test("the glyph has enough contrast on the badge", () => {
    expect(calculateContrastRatio(team.glyphColor, team.badgeColor)).toBeGreaterThanOrEqual(
      WCAG_MINIMUM_RATIO,
    );
  });

  test("secondary text has enough contrast on the gradient", () => {
    expect(
      calculateContrastRatio(colors.textOnGradient, team.gradientColor),
    ).toBeGreaterThanOrEqual(WCAG_MINIMUM_RATIO);
  });
});

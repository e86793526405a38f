import { fireEvent, screen } from "@testing-library/react-native";
import { buildUserProfile, signInTestUser } from "@/testing/accounts";
import { buildGameDetail, buildPlateAppearance, GAME_ID } from "@/testing/builders/games";
import { pressButton } from "@/testing/interactions";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { renderComponent } from "@/testing/render";
import { PitchDataTab } from "../PitchDataTab";

const PITCH_DATA_PATH = `/games/${GAME_ID}/pitch-data`;
const LATER_UPDATE = { updated_at: "2026-09-12T19:43:00+08:00" };

/** A null speed is a pitch that the radar missed. */
function buildAtBat(inning, batterName, speeds) {
  const measurement = { plate_x: 0.1, plate_z: 0.7, spin_rpm: 2395, pitch_type: "fastball" };
  const pitches = speeds.map((speed, index) => ({
    event_number: String(index),
    pitch_result: "foul",
    tracking: speed && { ...measurement, speed_kmh: speed },
  }));
  return buildPlateAppearance({
    id: `${inning}-bottom-1`,
    inning,
    batter: { name: batterName },
    pitches,
  });
}

const AT_BATS = [buildAtBat(1, "方奕安", [140, null]), buildAtBat(2, "高立辰", [131.2, 152.6])];
const NEXT_AT_BAT = buildAtBat(3, "葉書豪", [145]);

function buildTab(gameOverrides = {}) {
  return (
    <PitchDataTab game={buildGameDetail({ has_pitch_data: true, ...gameOverrides })} isVisible />
  );
}

function mockAtBats(atBats) {
  return mockRoute("get", PITCH_DATA_PATH, { plate_appearances: atBats });
}

describe("without Pro", () => {
  test("shows a locked preview without measurements", () => {
    renderComponent(buildTab());

    expect(screen.getByRole("button", { name: "Unlock with Pro" })).toBeVisible();
    expect(screen.queryByText(/\d{2,}/, { includeHiddenElements: true })).toBeNull();
  });

  test.each([
    ["scheduled", "No pitches yet"],
    ["live", "No pitch tracking so far"],
    ["final", "No pitch tracking for this game"],
  ])("does not sell Pro on an untracked %s game", (status, expectedTitle) => {
    renderComponent(buildTab({ status, has_pitch_data: false }));

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.queryByText(/Pro/)).toBeNull();
  });

  test("locks when the server says that Pro has lapsed", async () => {
    mockRefusal("get", PITCH_DATA_PATH, "pro_required");
    mockRoute("get", "/me", buildUserProfile({ is_pro: false }));
    await signInTestUser({ is_pro: true });

    renderComponent(buildTab());

    expect(await screen.findByRole("button", { name: "Unlock with Pro" })).toBeVisible();
  });
});

describe("with Pro", () => {
  beforeEach(async () => {
    mockAtBats(AT_BATS);
    await signInTestUser({ is_pro: true });
    renderComponent(buildTab());
    await screen.findByText("許承翰 to 高立辰");
  });

  test("selects the latest pitch, with its speed and spin", () => {
    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/153km\/h2395rpm/);
  });

  test("tapping a marker selects its row", async () => {
    await pressButton("Location of pitch 1");

    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/131km\/h/);
  });

  test("tapping a row selects its marker", () => {
    fireEvent.press(screen.getByRole("radio", { name: /131/ }));

    expect(screen.getByRole("button", { name: "Location of pitch 1" })).toBeSelected();
  });

  test("lists an untracked pitch without plotting it", async () => {
    await pressButton("Previous at-bat");

    expect(screen.getByRole("radio", { name: /Not tracked/ })).toBeVisible();
    expect(screen.queryByRole("button", { name: "Location of pitch 2" })).toBeNull();
  });

  test("picks an at-bat of another inning from the sheet", async () => {
    await pressButton(/高立辰/);
    await pressButton("1st");
    fireEvent.press(screen.getByRole("radio", { name: /方奕安/ }));

    expect(screen.getByText("Bottom 1st · At-bat 1")).toBeVisible();
  });

  test("follows a live game to its next at-bat", async () => {
    mockAtBats([...AT_BATS, NEXT_AT_BAT]);

    screen.rerender(buildTab(LATER_UPDATE));

    expect(await screen.findByText("許承翰 to 葉書豪")).toBeVisible();
  });

  test("keeps an earlier at-bat selected as the game goes on", async () => {
    await pressButton("Previous at-bat");
    mockAtBats([buildAtBat(1, "方奕安", [141, null]), AT_BATS[1], NEXT_AT_BAT]);

    screen.rerender(buildTab(LATER_UPDATE));

    expect(await screen.findByRole("radio", { name: /141/ })).toBeVisible();
  });
});

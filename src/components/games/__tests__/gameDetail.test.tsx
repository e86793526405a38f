import { fireEvent, screen } from "@testing-library/react-native";
import { updatePreferences } from "@/stores/preferencesStore";
import {
  BATTER,
  buildPlateAppearance,
  buildPlayEvent,
  buildSituation,
  PITCHER,
} from "@/testing/builders/games";
import { GAME_PATH, mockSnapshot, openGame, selectTab } from "./gameScreens";

const SCHEDULED = { status: "scheduled", situation: null, start_time: "2026-09-12T14:12:00Z" };

describe("status", () => {
  test("an upcoming game counts down to the first pitch", async () => {
    await openGame(SCHEDULED);

    expect(screen.root).toHaveTextContent(/First pitch in2hr30min/);
  });

  test("an upcoming game names the announced starter and marks the other", async () => {
    await openGame({ ...SCHEDULED, away_starter: PITCHER });

    expect(screen.root).toHaveTextContent(/Starting pitcher許承翰.*Starting pitcherTBD/);
  });

  test("a final game names the pitchers who have a decision", async () => {
    await openGame({ status: "final", winning_pitcher: PITCHER, losing_pitcher: BATTER });

    expect(screen.root).toHaveTextContent(/Win許承翰Loss周柏宇/);
    expect(screen.queryByText("Save")).not.toBeOnTheScreen();
  });

  test("the line score marks a last half-inning that was not needed", async () => {
    const lineScore = { inning_runs: [1, 0, 0, 2, 0, 2], hits: 9, errors: 0 };
    await openGame({ status: "final", home_line_score: lineScore });

    expect(screen.getAllByText("X")).toHaveLength(1);
  });

  test("a game that ends in extra innings names the last inning", async () => {
    await openGame({ status: "final", situation: buildSituation({ inning: 12 }) });

    expect(screen.getByText("Final/12")).toBeOnTheScreen();
  });

  test("a suspended game with a new date says when it resumes", async () => {
    await openGame({ status: "suspended", start_time: "2026-09-15T10:35:00Z" });

    expect(screen.getByText(/resumes .* on Tue, Sep 15 · 18:35/)).toBeOnTheScreen();
  });

  test("the count stays visible while a pitching change names no pitcher", async () => {
    await openGame({ pitcher: null });

    expect(screen.getByRole("img", { name: /ball.*strike|count/i })).toBeOnTheScreen();
  });

  test("a 0-0 final is a tie", async () => {
    await openGame({ status: "final", away_score: 0, home_score: 0 });

    expect(screen.getByText("Tie")).toBeOnTheScreen();
  });

  test.each([
    ["Delayed", { is_delayed: true }, /Play has stopped/],
    ["Postponed", { status: "postponed" }, /hasn't set a new date/],
    [
      "Suspended",
      { status: "suspended", ended_at: "2026-09-12T11:00:00Z" },
      /will resume from this score/,
    ],
    ["Cancelled", { status: "cancelled" }, /won't be made up/],
  ])("the status %s is explained", async (status, overrides, explanation) => {
    await openGame(overrides);

    expect(screen.getByText(status)).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });
});

describe("log", () => {
  const homeRun = buildPlateAppearance({
    id: "7-top-1",
    half: "top",
    result: "home_run",
    direction: "LF",
    runs_scored: 1,
  });
  const groundout = buildPlateAppearance();

  function openGameWithLog(earlierAppearances = [homeRun]) {
    mockSnapshot(`${GAME_PATH}/log`, { plate_appearances: earlierAppearances });
    return openGame({ plate_appearances: [groundout], log_version: "v1" });
  }

  test("half-innings are listed newest first", async () => {
    await openGameWithLog();

    expect(screen.root).toHaveTextContent(/Bottom 7th.*Groundout to short.*Top 7th.*Home run/);
  });

  test("a half-inning that is in both responses is listed once", async () => {
    await openGameWithLog([homeRun, groundout]);

    expect(screen.getAllByText(/Groundout/)).toHaveLength(1);
  });

  test("the scoring filter hides plate appearances without a run", async () => {
    await openGameWithLog();

    fireEvent.press(screen.getByText("Scoring plays"));

    expect(screen.getByText("Home run")).toBeOnTheScreen();
    expect(screen.queryByText(/Groundout/)).not.toBeOnTheScreen();
  });

  test("a finished plate appearance expands to its pitches", async () => {
    await openGameWithLog();
    expect(screen.queryByText("Ball")).not.toBeOnTheScreen();

    fireEvent.press(screen.getByText(/Groundout/));

    expect(screen.getByText("Ball")).toBeOnTheScreen();
  });

  test("pitches are numbered without counting other events", async () => {
    const events = [
      buildPlayEvent({ event_number: "1" }),
      buildPlayEvent({ event_number: "2", kind: "pickoff_throw", pitch_result: null }),
      buildPlayEvent({ event_number: "3", pitch_result: "foul", strikes: 1 }),
    ];
    await openGame({ plate_appearances: [buildPlateAppearance({ result: null, events })] });

    expect(screen.getAllByRole("listitem")[0]).toHaveTextContent("2Foul1-1");
  });
});

describe("lineups", () => {
  const shortstop = {
    batting_order: 1,
    player: BATTER,
    position: "SS",
    uniform_number: "7",
    batting_average: 0.3125,
  };

  async function openLineups(overrides = {}) {
    updatePreferences({ favoriteTeamId: "AAA011" });
    mockSnapshot(`${GAME_PATH}/lineups`, { away: [], home: [shortstop] });
    await openGame({ lineups_version: "v1", ...overrides });
    selectTab("Lineups");
  }

  test("unpublished lineups are reported as not announced", async () => {
    await openLineups({ ...SCHEDULED, lineups_version: null });

    expect(await screen.findByText("Lineups not yet announced")).toBeOnTheScreen();
  });

  test("the tab opens on the favorite team's order", async () => {
    await openLineups();

    expect(await screen.findByRole("listitem")).toHaveTextContent("1周柏宇SS · #7.313");
  });

  test("one team's lineup can be announced before the other's", async () => {
    await openLineups();

    fireEvent.press(await screen.findByRole("button", { name: "Guardians" }));

    expect(await screen.findByText("Lineups not yet announced")).toBeOnTheScreen();
  });

  test("the current batter is marked", async () => {
    await openLineups({ plate_appearances: [buildPlateAppearance({ result: null })] });

    expect(await screen.findByRole("listitem", { name: /周柏宇/ })).toHaveTextContent(/At bat/);
  });
});

describe("box score", () => {
  const batter = {
    player: BATTER,
    positions: ["SS"],
    is_starter: true,
    at_bats: 4,
    runs: 1,
    hits: 2,
    runs_batted_in: 3,
    home_runs: 0,
    walks: 0,
    strikeouts: 1,
    stolen_bases: 0,
  };
  const pitcher = {
    player: PITCHER,
    outs_recorded: 17,
    pitch_count: 98,
    hits: 5,
    runs: 2,
    earned_runs: 1,
    walks: 3,
    strikeouts: 6,
  };

  beforeEach(async () => {
    const team = { batting: [batter, { ...batter, home_runs: 2 }], pitching: [pitcher] };
    mockSnapshot(`${GAME_PATH}/box-score`, { away: team, home: team });
    await openGame({ box_score_version: "v1", winning_pitcher: PITCHER });
    selectTab("Box Score");
  });

  test("the batting table ends with the team's totals", async () => {
    expect(
      await screen.findByLabelText("Total, AB 8, R 2, H 4, RBI 6, BB 0, K 2"),
    ).toBeOnTheScreen();
  });

  test("home runs are listed under the batting table", async () => {
    expect(await screen.findByText("周柏宇 ×2")).toBeOnTheScreen();
  });

  test("a pitcher's row has the decision and the innings pitched", async () => {
    expect(await screen.findByLabelText(/^許承翰, Win, IP 5\.2, NP 98/)).toBeOnTheScreen();
  });
});

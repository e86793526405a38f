import { fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import StatsScreen from "@/app/(tabs)/stats";
import { updatePreferences } from "@/stores/preferencesStore";
import {
  buildLeaderboardEntry,
  buildSeasonTables,
  buildStandings,
  buildStandingsEntry,
  buildTeamStatsTable,
} from "@/testing/builders/stats";
import { pressByRole } from "@/testing/interactions";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { createWrapper, setOnline } from "@/testing/render";

function renderStats() {
  jest.useFakeTimers({ now: new Date("2026-09-12T19:42:00+08:00") });
  renderRouter({ index: StatsScreen }, { wrapper: createWrapper() });
}

function openStats(overrides = {}) {
  mockRoute("get", "/standings", buildStandings(overrides));
  renderStats();
}

function openStandings(rows) {
  openStats({ tables: [{ period: "second_half", rows }] });
}

describe("standings", () => {
  const tables = [
    { period: "first_half", rows: [buildStandingsEntry({ team_id: "ADD011" })] },
    { period: "second_half", rows: [buildStandingsEntry()] },
  ];

  test("a row has the record, games behind, streak and last ten", async () => {
    openStandings([buildStandingsEntry({ rank: 2, games_behind: 1.5 })]);

    const label =
      "No. 2, Dragons, Wins 27, Losses 18, Ties 1, Win percentage .600, Games behind 1.5, W3, Last ten 7-3";
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  test("the current period is shown first", async () => {
    openStats({ tables });

    expect(await screen.findByText("Dragons")).toBeOnTheScreen();
  });

  test("a period chip shows that period's table", async () => {
    openStats({ tables });

    await pressByRole("button", "1st half");

    expect(screen.getByText("Lions")).toBeOnTheScreen();
  });

  test("only the favorite team is highlighted", async () => {
    updatePreferences({ favoriteTeamId: "ADD011" });

    openStandings([buildStandingsEntry(), buildStandingsEntry({ team_id: "ADD011", rank: 2 })]);

    expect(await screen.findByLabelText(/Lions/)).toBeSelected();
    expect(screen.getByLabelText(/Dragons/)).not.toBeSelected();
  });

  test("a former club without a streak keeps the league's name", async () => {
    const formerClub = { team_id: "AJK011", team_name: "Lamigo", streak: null, last_ten: null };

    openStandings([buildStandingsEntry(formerClub)]);

    expect(await screen.findByLabelText(/Lamigo.*Games behind –$/)).toBeOnTheScreen();
  });

  test("the header explains its abbreviations", async () => {
    openStats();

    fireEvent.press(await screen.findByText("GB"));

    expect(screen.getByText("Games behind")).toBeOnTheScreen();
  });

  test("last season is labelled before opening day", async () => {
    mockRoute("get", "/seasons", { seasons: [2027, 2026], current_season: 2027 });

    openStats();

    expect(await screen.findByText(/This is last season, 2026/)).toBeOnTheScreen();
  });

  test("picking a season requests its standings", async () => {
    openStats();
    await pressByRole("button", "Season: 2026");
    const requests = mockRoute(
      "get",
      "/standings",
      buildStandings({ season: 2025, tables: [tables[0]] }),
    );

    await pressByRole("radio", "2025");

    await screen.findByText("Lions");
    expect(new URL(requests[0].url).search).toBe("?season=2025");
  });

  test("offline, the time of the last update is shown", async () => {
    openStats();
    await screen.findByText("Dragons");

    setOnline(false);

    expect(screen.getByText("You're offline. Last updated 18:20")).toBeOnTheScreen();
  });

  test("no stored season shows the empty state", async () => {
    openStats({ season: null, updated_at: null, seasons: [], tables: [] });

    expect(await screen.findByText("No standings yet")).toBeOnTheScreen();
  });

  test("Retry loads the table after a failure", async () => {
    mockRefusal("get", "/standings", "invalid_request");
    renderStats();
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    mockRoute("get", "/standings", buildStandings());

    fireEvent.press(retryButton);

    expect(await screen.findByText("Dragons")).toBeOnTheScreen();
  });
});

describe("team tables", () => {
  const tables = [
    buildTeamStatsTable("batting", { AKP011: { AVG: 0.3 } }, "first_half"),
    buildTeamStatsTable("batting", {
      ADD011: { AVG: 0.25, HR: 80 },
      AAA011: { AVG: 0.27, HR: 60 },
    }),
    buildTeamStatsTable("pitching", { AAA011: { ERA: 3.9 }, ADD011: { ERA: 2.8 } }),
  ];

  function getTeamOrder() {
    return screen.getAllByText(/^(Dragons|Lions|Hawks)$/).map((element) => element.props.children);
  }

  beforeEach(async () => {
    mockRoute("get", "/team-stats", buildSeasonTables(tables));
    openStats();
    await screen.findByText("Dragons");
    await pressByRole("tab", "Teams");
    await screen.findByText("Hits per at-bat.");
  });

  test("a tap on a column sorts by it", async () => {
    await pressByRole("button", "Sort by Home runs");

    expect(getTeamOrder()).toEqual(["Lions", "Dragons"]);
  });

  test("a tap on a column explains it", async () => {
    await pressByRole("button", "Sort by Home runs");

    expect(screen.getByText("Hits on which the batter scores.")).toBeOnTheScreen();
  });

  test("a tap on the sorted column reverses the order", async () => {
    await pressByRole("button", "Batting average, highest first");

    expect(getTeamOrder()).toEqual(["Lions", "Dragons"]);
  });

  test("pitching starts with the lowest ERA", async () => {
    await pressByRole("button", "Pitching");

    expect(getTeamOrder()).toEqual(["Lions", "Dragons"]);
  });

  test("the period chip shows that period's table", async () => {
    await pressByRole("button", "Period: Full year");
    await pressByRole("radio", "1st half");

    expect(getTeamOrder()).toEqual(["Hawks"]);
  });
});

describe("leaderboards", () => {
  const strikeouts = {
    group: "pitching",
    stat: "SO",
    rows: [buildLeaderboardEntry({ value: 150 })],
  };
  const earnedRunAverage = {
    ...strikeouts,
    stat: "ERA",
    rows: [buildLeaderboardEntry({ value: 1.8 })],
  };

  test("a leader card opens its group's leaderboards", async () => {
    mockRoute("get", "/leaderboards", buildSeasonTables([earnedRunAverage, strikeouts]));
    openStats();

    fireEvent.press(await screen.findByText("1.80"));

    expect(await screen.findByRole("heading", { name: "Strikeouts" })).toBeOnTheScreen();
  });

  test("SO has its pitching meaning on a pitchers' leaderboard", async () => {
    mockRoute("get", "/leaderboards", buildSeasonTables([strikeouts]));
    openStats();
    await pressByRole("tab", "Leaders");
    await pressByRole("button", "Pitchers");

    await pressByRole("button", "Explain SO");

    expect(screen.getByText("Batters struck out.")).toBeOnTheScreen();
  });

  test("a season without leaderboards says so", async () => {
    mockRoute("get", "/leaderboards", buildSeasonTables([]));
    openStats();

    await pressByRole("tab", "Leaders");

    expect(await screen.findByText("Only standings for 2026")).toBeOnTheScreen();
  });
});

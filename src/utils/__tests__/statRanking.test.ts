import { buildTeamStatsTable } from "@/testing/builders/stats";
import { rankTeams } from "../statRanking";

function getStrikeoutRanks(group, valuesByTeamId) {
  const rows = rankTeams(buildTeamStatsTable(group, valuesByTeamId), "SO");
  return rows.map(({ rank, team_id }) => `${rank} ${team_id}`);
}

test.each([
  ["batting", ["1 A", "2 B"]],
  ["pitching", ["1 B", "2 A"]],
])("%s strikeouts rank the better team first", (group, expected) => {
  expect(getStrikeoutRanks(group, { A: { SO: 700 }, B: { SO: 900 } })).toEqual(expected);
});

test("equal values share a rank", () => {
  const ranks = getStrikeoutRanks("pitching", { A: { SO: 7 }, B: { SO: 9 }, C: { SO: 9 } });

  expect(ranks).toEqual(["1 B", "1 C", "3 A"]);
});

test("a missing value ranks last", () => {
  expect(getStrikeoutRanks("batting", { A: {}, B: { SO: 900 } })).toEqual(["1 B", "2 A"]);
});

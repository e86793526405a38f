import { buildGameDetail, buildPlateAppearance, GAME_ID } from "@/testing/builders/games";
import { mockRoute } from "@/testing/mockServer";
import { fetchGame } from "../gamesService";

const earlier = buildPlateAppearance({ id: "7-top-1", half: "top" });
const latest = buildPlateAppearance();

function mockGame(logVersion) {
  const game = buildGameDetail({ plate_appearances: [latest], log_version: logVersion });
  return mockRoute("get", `/games/${GAME_ID}`, game, { headers: { ETag: 'W/"a1"' } });
}

function mockLog(appearances) {
  return mockRoute(
    "get",
    `/games/${GAME_ID}/log`,
    { plate_appearances: appearances },
    { headers: { ETag: 'W/"v1"' } },
  );
}

let previous;

beforeEach(async () => {
  mockGame("v1");
  mockLog([earlier]);
  previous = await fetchGame(GAME_ID);
});

test("a poll sends the ETag of the previous response", async () => {
  const requests = mockGame("v1");

  await fetchGame(GAME_ID, previous);

  expect(requests[0].headers.get("If-None-Match")).toBe('W/"a1"');
});

test("a 304 keeps the content and updates the read time", async () => {
  const readAt = "2026-09-12T11:42:30+00:00";
  mockRoute("get", `/games/${GAME_ID}`, undefined, {
    status: 304,
    headers: { "League-Read-At": readAt },
  });

  expect(await fetchGame(GAME_ID, previous)).toEqual({ ...previous, readAt });
});

test("earlier half-innings are reused while the log version is the same", async () => {
  const logRequests = mockLog([]);

  const { content } = await fetchGame(GAME_ID, previous);

  expect(content.plate_appearances).toEqual([earlier, latest]);
  expect(logRequests).toEqual([]);
});

test("a corrected log replaces the earlier half-innings", async () => {
  const corrected = { ...earlier, result: "reached_on_error" };
  mockGame("v2");
  mockLog([corrected]);

  const { content } = await fetchGame(GAME_ID, previous);

  expect(content.plate_appearances).toEqual([corrected, latest]);
});

test("a log of another version than the game's is fetched again", async () => {
  mockGame("v2");
  const withOutdatedLog = await fetchGame(GAME_ID, previous);
  const logRequests = mockLog([earlier]);

  await fetchGame(GAME_ID, withOutdatedLog);

  expect(logRequests).toHaveLength(1);
});

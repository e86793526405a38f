import { dehydrate } from "@tanstack/react-query";
import { persistOptions, queryClient } from "@/services/queryClient";
import { buildGameDetail, buildTodayGames, GAME_ID } from "@/testing/builders/games";
import { mockRoute } from "@/testing/mockServer";
import { buildGameQuery, todayQuery } from "../useGames";

test("Today and its games are stored on the phone, but an older game is not", async () => {
  mockRoute("get", "/games/:gameId", buildGameDetail());
  mockRoute("get", "/games/today", buildTodayGames());

  await queryClient.fetchQuery(todayQuery);
  await queryClient.fetchQuery(buildGameQuery(GAME_ID));
  await queryClient.fetchQuery(buildGameQuery("2025-A-1"));

  const { queries } = dehydrate(queryClient, persistOptions.dehydrateOptions);
  expect(queries.map(({ queryKey }) => queryKey.at(-1))).toEqual(["today", GAME_ID]);
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { persistQueryClientSave } from "@tanstack/react-query-persist-client";
import { persistOptions, queryClient } from "../queryClient";

// 750 KB in UTF-8, but a third of that in characters.
const LARGE_TEXT = "球".repeat(250_000);

test("a cache that Android could not read back is stored without its oldest queries", async () => {
  queryClient.setQueryDefaults(["large"], { meta: { persistMs: Infinity } });
  for (const updatedAt of [2, 1, 3]) {
    queryClient.setQueryData(["large", updatedAt], LARGE_TEXT, { updatedAt });
  }

  await persistQueryClientSave({ queryClient, ...persistOptions });

  const { queries } = JSON.parse(await AsyncStorage.getItem("query-cache")).clientState;
  expect(queries.map(({ state }) => state.dataUpdatedAt)).toEqual([2, 3]);
});

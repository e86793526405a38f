import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { focusManager, onlineManager, type Query, QueryClient } from "@tanstack/react-query";
import {
  type PersistedClient,
  type PersistQueryClientOptions,
  removeOldestQuery,
} from "@tanstack/react-query-persist-client";
import { millisecondsInDay } from "date-fns/constants";
import Constants from "expo-constants";
import { AppState } from "react-native";
import { isTransientError } from "./apiError";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** Keeps public data on the phone for this long after its last fetch. Set `gcTime` too. */
      persistMs?: number;
    };
  }
}

const MAX_RETRY_COUNT = 1;
const DEFAULT_STALE_TIME_MS = 10_000;
const PERSIST_THROTTLE_MS = 2_000;
/** The whole cache is one AsyncStorage value. Above 2 MB, Android writes it but cannot read it. */
const MAX_PERSISTED_BYTES = 1_800_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: DEFAULT_STALE_TIME_MS,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    // The default would pause an offline mutation behind a spinner instead of failing it.
    mutations: { networkMode: "always" },
  },
});

/** Returns the options of a public query that is kept for `dayCount` days after its last fetch. */
export function buildPersistenceOptions(dayCount: number) {
  return { gcTime: Infinity, meta: { persistMs: dayCount * millisecondsInDay } };
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  if (meta?.persistMs === undefined || state.data === undefined) return false;
  return Date.now() - state.dataUpdatedAt < meta.persistMs;
}

/** Throws above the size limit, which makes the persister retry without the oldest query. */
function serializeCache(client: PersistedClient): string {
  const json = JSON.stringify(client);
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_PERSISTED_BYTES) {
    throw new RangeError(`byteCount=${byteCount} exceeds limit ${MAX_PERSISTED_BYTES}`);
  }
  return json;
}

export const persistOptions: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "query-cache",
    throttleTime: PERSIST_THROTTLE_MS,
    serialize: serializeCache,
    retry: removeOldestQuery,
  }),
  // Another app version may expect other response shapes.
  buster: Constants.expoConfig?.version,
  maxAge: Infinity,
  dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};

// NetInfo's reachability probe would contact a third party; a failed request tells the same.
NetInfo.configure({ reachabilityShouldRun: () => false });
onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
);
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) =>
    setFocused(state !== "background"),
  );
  return () => subscription.remove();
});

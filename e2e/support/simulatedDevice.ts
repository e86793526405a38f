import { randomUUID } from "node:crypto";
import axios, { AxiosError } from "axios";
import { syncDiary } from "@/services/diary/diarySync";
import { createHttpClient } from "@/services/httpClient";
import { createDiary } from "@/stores/diaryStore";
import { API_URL } from "./addresses";

const sendRequest = axios.getAdapter("http");

/** Fails the request or storage write at `index`, counted from the start of a sync. */
export type Fault = { kind: "lost_request" | "lost_response" | "full_disk"; index: number };

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;

/** The app's diary code on in-memory storage, signed in to the real server. */
export function createSimulatedDevice({ user, access_token }, clockOffsetMs = 0) {
  const values = new Map<string, string>();
  const photoUris = new Map<string, string>();
  let fault: Fault | null = null;
  let onResponse: (() => Promise<void>) | undefined;

  function injectFault(kind: Fault["kind"]) {
    if (fault?.kind !== kind) return;
    fault.index -= 1;
    if (fault.index === -1) throw new AxiosError(`injected fault=${kind}`);
  }

  const environment = {
    storage: {
      getAllKeys: async () => [...values.keys()],
      multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
      async multiSet(pairs) {
        injectFault("full_disk");
        for (const [key, value] of pairs) values.set(key, value);
      },
      async multiRemove(keys) {
        injectFault("full_disk");
        for (const key of keys) values.delete(key);
      },
    },
    photoStorage: {
      savePhoto: async (key, uri) => void photoUris.set(key, uri),
      findPhotoUri: async (key) => photoUris.get(key) ?? null,
      deletePhoto: async (key) => void photoUris.delete(key),
      createFormPart: async (uri) => (await fetch(uri)).blob(),
    },
    generateId: randomUUID,
    getTimeMs: () => Date.now() + clockOffsetMs,
  };

  const client = createHttpClient();
  client.defaults.baseURL = API_URL;
  client.defaults.headers.common.Authorization = `Bearer ${access_token}`;
  client.defaults.adapter = async (config) => {
    injectFault("lost_request");
    const response = await sendRequest(config);
    await onResponse?.();
    injectFault("lost_response");
    return response;
  };

  const device = {
    client,
    photoUris,
    diary: createDiary(user.id, environment),
    guestDiary: createDiary(null, environment),

    async restart() {
      device.diary = createDiary(user.id, environment);
      device.guestDiary = createDiary(null, environment);
      await device.diary.load();
    },

    /** `onResponse` runs after the server has handled a request and before the app knows. */
    async sync(options: { fault?: Fault | null; onResponse?: () => Promise<void> } = {}) {
      fault = options.fault ? { ...options.fault } : null;
      onResponse = options.onResponse;
      await syncDiary(device.diary, {
        client,
        guestDiary: device.guestDiary,
        getConditions: () => ({ accountId: user.id, isSessionExpired: false, isOnline: true }),
      });
      const wasFaultInjected = fault !== null && fault.index < 0;
      fault = null;
      onResponse = undefined;
      const { syncError } = device.diary.store.getState();
      if (syncError && !wasFaultInjected) throw syncError;
    },

    getEntries: () => device.diary.store.getState().entries,
  };
  return device;
}

import { act } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";
import { diariesByAccountId, getDiary } from "@/services/diary/diaryRegistry";
import { selectAccountId, useAuthStore } from "@/stores/authStore";
import { fakePhotoStorage } from "../../dev/fakes/photoStorage";
import { buildServerEntry } from "./builders/diary";
import { API_URL, mockRoute, mockServer } from "./mockServer";

/** Returns the diary that the app shows: the signed-in account's, or the guest's. */
export function getCurrentDiary() {
  return getDiary(selectAccountId(useAuthStore.getState()), fakePhotoStorage);
}

export function getDiaryEntries(diary = getCurrentDiary()) {
  return diary.store.getState().entries;
}

export async function storeDiaryEntries(entries, diary = getCurrentDiary()) {
  await act(() => diary.update(() => entries.map((record) => ({ id: record.id, record }))));
}

export function buildWriteResult(write, overrides = {}) {
  const { write_id, ...fields } = write;
  const status = overrides.status ?? "applied";
  const entry = status === "applied" ? buildServerEntry(fields) : null;
  return { entry_id: write.id, write_id, status, missing_photo_keys: [], entry, ...overrides };
}

export function mockPull(changes = {}) {
  const emptyPage = {
    entries: [],
    deleted_entry_ids: [],
    cursor: "epoch:1",
    is_first_page: false,
    has_more: false,
  };
  return mockRoute("get", "/diary/changes", { ...emptyPage, ...changes });
}

/**
 * Mocks an empty account that answers each write with `getResult`, which by default applies it.
 * Returns the list that collects the writes, each with its `path`.
 */
export function mockDiaryServer(getResult = buildWriteResult) {
  const writes = [];
  mockPull();
  mockRoute("get", "/diary/games", []);
  mockServer.use(
    http.post(`${API_URL}/diary/*`, async ({ request }) => {
      const { entries } = await request.json();
      writes.push(...entries.map((write) => ({ ...write, path: new URL(request.url).pathname })));
      return HttpResponse.json(entries.map((write) => getResult(write)));
    }),
  );
  return writes;
}

/** Drops the diaries from memory, and loads the current one from storage. */
export async function reloadDiary() {
  diariesByAccountId.clear();
  await getCurrentDiary().load();
  return getCurrentDiary();
}

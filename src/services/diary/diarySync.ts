import type { AxiosInstance } from "axios";
import type { Diary, DiaryState } from "@/stores/diaryStore";
import { isAwaitingResult } from "@/utils/diaryGames";
import { createDiaryApi } from "./diaryApi";
import { syncEntries } from "./entrySync";
import { listStaleGameIds, refreshGames } from "./gameRefresh";

const FIRST_RETRY_DELAY_MS = 5_000;
const GAME_IN_PROGRESS_DELAY_MS = 60_000;
const MAX_DELAY_MS = 5 * 60_000;

type SyncOptions = {
  client: AxiosInstance;
  guestDiary: Diary;
  /** Read when the sync starts, which can be long after it was requested. */
  getConditions: () => { accountId: string | null; isSessionExpired: boolean; isOnline: boolean };
};

/** Runs after any sync in progress. A failure is recorded in the diary's state, not thrown. */
export function syncDiary(diary: Diary, options: SyncOptions): Promise<void> {
  const { setState } = diary.store;
  return diary.enqueueSync(async () => {
    setState({ isSyncing: true });
    try {
      await runSyncSteps(diary, options);
      setState({ isSyncing: false, syncError: null, consecutiveFailureCount: 0 });
    } catch (syncError) {
      setState(({ consecutiveFailureCount }) => ({
        isSyncing: false,
        syncError,
        consecutiveFailureCount: consecutiveFailureCount + 1,
      }));
    }
  });
}

export function getNextSyncDelayMs(
  { consecutiveFailureCount, entries }: Pick<DiaryState, "consecutiveFailureCount" | "entries">,
  nowMs: number,
): number {
  if (consecutiveFailureCount > 0) {
    return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (consecutiveFailureCount - 1), MAX_DELAY_MS);
  }
  const hasGameInProgress = entries.some(
    ({ game }) => isAwaitingResult(game) && Date.parse(game.start_time) <= nowMs,
  );
  return hasGameInProgress ? GAME_IN_PROGRESS_DELAY_MS : MAX_DELAY_MS;
}

async function runSyncSteps(
  diary: Diary,
  { client, guestDiary, getConditions }: SyncOptions,
): Promise<void> {
  await diary.load();
  const { accountId, isSessionExpired, isOnline } = getConditions();
  if (accountId !== diary.accountId) return;
  if (accountId) await moveGuestEntries(guestDiary, diary);
  if (!isOnline) return;
  // Listed before the pull, whose entries arrive with their current games.
  const staleGameIds = listStaleGameIds(diary);
  try {
    if (accountId && !isSessionExpired) await syncEntries(diary, createDiaryApi(client, accountId));
  } finally {
    // An entry whose upload keeps failing still gets its result.
    await refreshGames(diary, client, staleGameIds);
  }
}

/**
 * Moves the entries on the phone before any is sent, so that a lost response cannot leave them
 * for the next account that signs in. They are removed only after the account's copy is stored.
 */
function moveGuestEntries(guestDiary: Diary, accountDiary: Diary): Promise<void> {
  return guestDiary.update(
    async ({ entries }) => {
      await accountDiary.update(({ records }) =>
        entries.filter(({ id }) => !records.has(id)).map((record) => ({ id: record.id, record })),
      );
      return entries.map(({ id }) => ({ id, record: null }));
    },
    { keepPhotos: true },
  );
}

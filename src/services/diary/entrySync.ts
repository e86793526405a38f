import { hasErrorCode } from "@/services/apiError";
import type { Diary } from "@/stores/diaryStore";
import type {
  DiaryChanges,
  DiaryEntry,
  DiaryWrite,
  DiaryWriteResult,
  SyncedDiaryEntry,
} from "@/types/diary";
import { splitIntoBatches } from "@/utils/batches";
import { isEntry } from "@/utils/diaryEntries";
import {
  buildWrite,
  mergeDeletion,
  mergePulledEntry,
  mergeWriteResult,
  requeueEntry,
  type WriteResult,
} from "@/utils/diaryMerge";
import { type DiaryApi, MAX_BATCH_SIZE } from "./diaryApi";

/**
 * Pushes the loaded diary's changes and pulls those of other devices.
 *
 * Photos go last, and only those that the server asks for: a failing upload blocks no entry
 * without new photos, and an entry over a limit uploads nothing.
 */
export async function syncEntries(diary: Diary, api: DiaryApi): Promise<void> {
  await pushDeletions(diary, api);
  const results = [
    ...(await pushEntries(diary, api.pushChanges, isDueForPush)),
    ...(await pushEntries(diary, api.migrateEntries, (entry) => entry.sync_state === "local")),
  ];
  await pullChanges(diary, api);

  // The pull requeues the entries that the server has lost.
  const sentIds = new Set(results.map(({ entry_id }) => entry_id));
  const isUnsent = ({ id, sync_state }: DiaryEntry) => sync_state === "pending" && !sentIds.has(id);
  results.push(...(await pushEntries(diary, api.pushChanges, isUnsent)));

  for (const result of results) {
    if (result.status === "photos_missing") await pushWithPhotos(diary, api, result);
  }
}

/** An entry over a limit is sent again, because a deletion or Pro may have lifted the limit. */
function isDueForPush({ sync_state, refusal }: DiaryEntry): boolean {
  const isOverLimit = refusal?.reason === "entry_limit" || refusal?.reason === "photo_limit";
  return sync_state === "pending" || isOverLimit;
}

async function pushDeletions(diary: Diary, api: DiaryApi): Promise<void> {
  const records = [...diary.store.getState().records.values()];
  const deletedIds = records.filter((record) => !isEntry(record)).map(({ id }) => id);
  for (const ids of splitIntoBatches(deletedIds, MAX_BATCH_SIZE)) {
    await api.pushChanges([], ids);
    await diary.update(({ records: currentRecords }) =>
      ids.map((id) => ({ id, record: mergeDeletion(currentRecords.get(id) ?? null) })),
    );
  }
}

async function pushEntries(
  diary: Diary,
  sendWrites: (writes: DiaryWrite[]) => Promise<DiaryWriteResult[]>,
  shouldPush: (entry: DiaryEntry) => boolean,
): Promise<DiaryWriteResult[]> {
  const oldestFirst = diary.store.getState().entries.filter(shouldPush).reverse();
  const writes = oldestFirst.flatMap((entry) => buildWrite(entry) ?? []);
  const results: DiaryWriteResult[] = [];
  for (const batch of splitIntoBatches(writes, MAX_BATCH_SIZE)) {
    const batchResults = await sendWrites(batch);
    await storeResults(diary, batchResults);
    results.push(...batchResults);
  }
  return results;
}

function storeResults(diary: Diary, results: WriteResult[]): Promise<void> {
  return diary.update(({ records }) =>
    results.map((result) => ({
      id: result.entry_id,
      record: mergeWriteResult(records.get(result.entry_id) ?? null, result),
    })),
  );
}

/** The cursor is stored last, so an interrupted pull is repeated as a whole. */
async function pullChanges(diary: Diary, api: DiaryApi): Promise<void> {
  const { cursor } = diary.store.getState();
  const pulledEntries: SyncedDiaryEntry[] = [];
  let isFullPull = false;
  let page: DiaryChanges | undefined;
  do {
    page = await api.pullChanges(page?.cursor ?? cursor);
    await storePage(diary, page);
    pulledEntries.push(...page.entries);
    isFullPull ||= page.is_first_page;
  } while (page.has_more);
  if (isFullPull) await requeueMissingEntries(diary, pulledEntries);
  if (page.cursor !== cursor) await diary.saveCursor(page.cursor);
}

function storePage(diary: Diary, page: DiaryChanges): Promise<void> {
  const { generateId } = diary.environment;
  return diary.update(({ records }) => [
    ...page.entries.map((entry) => ({
      id: entry.id,
      record: mergePulledEntry(records.get(entry.id) ?? null, entry, generateId),
    })),
    ...page.deleted_entry_ids.map((id) => ({ id, record: mergeDeletion(records.get(id) ?? null) })),
  ]);
}

/** A synced entry that a full pull neither lists nor deletes was lost in a database restore. */
function requeueMissingEntries(diary: Diary, pulledEntries: SyncedDiaryEntry[]): Promise<void> {
  const pulledIds = new Set(pulledEntries.map(({ id }) => id));
  return diary.update(({ entries }) =>
    entries
      .filter(({ id, sync_state }) => sync_state === "synced" && !pulledIds.has(id))
      .map((entry) => ({
        id: entry.id,
        record: requeueEntry(entry, diary.environment.generateId),
      })),
  );
}

async function pushWithPhotos(
  diary: Diary,
  api: DiaryApi,
  result: DiaryWriteResult,
): Promise<void> {
  let hasUnreadablePhoto = false;
  // The readable photos are uploaded regardless, because another phone may supply the others.
  for (const key of result.missing_photo_keys) {
    if (!(await uploadStoredPhoto(diary, api, key))) hasUnreadablePhoto = true;
  }
  if (hasUnreadablePhoto) return storeResults(diary, [{ ...result, status: "photo_unreadable" }]);

  const hasSameWrite = (entry: DiaryEntry) => entry.unsynced_write?.write_id === result.write_id;
  await pushEntries(diary, api.pushChanges, hasSameWrite);
}

/** Returns false if the phone's copy is missing or damaged, which no retry can fix. */
async function uploadStoredPhoto(diary: Diary, api: DiaryApi, key: string): Promise<boolean> {
  const { photoStorage } = diary.environment;
  const uri = await photoStorage.findPhotoUri(key);
  if (!uri) return false;
  try {
    await api.uploadPhoto(photoStorage, { key, uri });
    return true;
  } catch (error) {
    if (hasErrorCode(error, "invalid_image", "image_too_large", "payload_too_large")) return false;
    throw error;
  }
}

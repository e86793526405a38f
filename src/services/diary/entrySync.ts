import { hasErrorCode } from "@/services/apiError";
import type { Diary } from "@/stores/diaryStore";
import type { DiaryEntry, DiaryWrite, DiaryWriteResult } from "@/types/diary";
import { splitIntoBatches } from "@/utils/batches";
import { isEntry } from "@/utils/diaryEntries";
import {
  buildWrite,
  mergeDeletion,
  mergePulledEntry,
  mergeWriteResult,
  type WriteResult,
} from "@/utils/diaryMerge";
import { type DiaryApi, MAX_BATCH_SIZE } from "./diaryApi";

/**
 * Pushes the loaded diary's changes and pulls those of other devices.
 *
 * Photos go last, and only those that the server asks for: a slow or failing upload delays no
 * other entry, and an entry over a limit uploads nothing.
 */
export async function syncEntries(diary: Diary, api: DiaryApi): Promise<void> {
  await pushDeletions(diary, api);
  const results = [
    ...(await pushEntries(diary, api.pushChanges, isDueForPush)),
    ...(await pushEntries(diary, api.migrateEntries, (entry) => entry.sync_state === "local")),
  ];
  await pullChanges(diary, api);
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

/** The cursor is stored after its page, so an interrupted pull repeats the page. */
async function pullChanges(diary: Diary, api: DiaryApi): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { cursor } = diary.store.getState();
    const page = await api.pullChanges(cursor);
    await diary.update(({ records }) => [
      ...page.entries.map((entry) => ({
        id: entry.id,
        record: mergePulledEntry(records.get(entry.id) ?? null, entry),
      })),
      ...page.deleted_entry_ids.map((id) => ({
        id,
        record: mergeDeletion(records.get(id) ?? null),
      })),
    ]);
    if (page.cursor !== cursor) await diary.saveCursor(page.cursor);
    hasMore = page.has_more;
  }
}

async function pushWithPhotos(
  diary: Diary,
  api: DiaryApi,
  result: DiaryWriteResult,
): Promise<void> {
  const hasSameWrite = (entry: DiaryEntry) => entry.unsynced_write?.write_id === result.write_id;
  for (const key of result.missing_photo_keys) {
    if (!(await uploadStoredPhoto(diary, api, key))) {
      await storeResults(diary, [{ ...result, status: "photo_unreadable" }]);
      return;
    }
  }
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

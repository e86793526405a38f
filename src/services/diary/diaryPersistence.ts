import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import type { DiaryRecord } from "@/types/diary";
import { isEntry } from "@/utils/diaryEntries";
import { throwStorageError } from "./diaryError";

const FORMAT_VERSION = 1;

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  "getAllKeys" | "multiGet" | "multiSet" | "multiRemove"
>;

/** A null `record` removes the one stored under `id`. */
export type RecordChange = { id: string; record: DiaryRecord | null };

export type StoredDiary = {
  records: ReadonlyMap<string, DiaryRecord>;
  /** Ids whose stored value is corrupt or has another format version. The values are kept. */
  unreadableIds: string[];
  /** Where the next pull resumes. Null pulls the whole diary. */
  cursor: string | null;
};

/** Stores one owner's diary with a key per entry, so that a fault affects a single entry. */
export function createDiaryPersistence(storage: KeyValueStorage, ownerId: string) {
  const ownerPrefix = `diary:${ownerId}:`;
  const entryPrefix = `${ownerPrefix}entry:`;
  const cursorKey = `${ownerPrefix}cursor`;

  async function listKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys().catch(throwStorageError);
    return keys.filter((key) => key.startsWith(ownerPrefix));
  }

  async function readDiary(): Promise<StoredDiary> {
    const values = new Map(await storage.multiGet(await listKeys()).catch(throwStorageError));
    const cursor = values.get(cursorKey) ?? null;
    values.delete(cursorKey);

    const records = new Map<string, DiaryRecord>();
    const unreadableIds: string[] = [];
    for (const [key, value] of values) {
      const id = key.slice(entryPrefix.length);
      const record = parseRecord(value);
      if (record?.id === id) records.set(id, record);
      else unreadableIds.push(id);
    }
    // Pulling from the start restores the unreadable entries that were backed up.
    return { records, unreadableIds, cursor: unreadableIds.length > 0 ? null : cursor };
  }

  async function writeChanges(changes: readonly RecordChange[]): Promise<void> {
    const pairs: [string, string][] = [];
    const removedKeys: string[] = [];
    for (const { id, record } of changes) {
      if (record)
        pairs.push([entryPrefix + id, JSON.stringify({ version: FORMAT_VERSION, record })]);
      else removedKeys.push(entryPrefix + id);
    }
    if (pairs.length > 0) await storage.multiSet(pairs).catch(throwStorageError);
    await removeKeys(removedKeys);
  }

  async function writeCursor(cursor: string | null): Promise<void> {
    if (cursor === null) await removeKeys([cursorKey]);
    else await storage.multiSet([[cursorKey, cursor]]).catch(throwStorageError);
  }

  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys).catch(throwStorageError);
  }

  return { readDiary, writeChanges, writeCursor };
}

function parseRecord(value: string | null): DiaryRecord | null {
  try {
    const { version, record } = JSON.parse(value ?? "") as { version: number; record: DiaryRecord };
    return version === FORMAT_VERSION && isComplete(record) ? record : null;
  } catch {
    return null;
  }
}

/** Checks the nested values, whose absence would make a screen throw. */
function isComplete(record: DiaryRecord): boolean {
  if (!isEntry(record)) return true;
  return Boolean(record.game.venue) && [record.companions, record.photo_keys].every(Array.isArray);
}

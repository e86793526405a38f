import { createStore, type StoreApi } from "zustand/vanilla";
import type { PhotoStorage } from "@/adapters/photoStorage";
import {
  createDiaryPersistence,
  type KeyValueStorage,
  type RecordChange,
  type StoredDiary,
} from "@/services/diary/diaryPersistence";
import type { DiaryEntry } from "@/types/diary";
import { isEntry, listPhotoKeys, sortNewestFirst } from "@/utils/diaryEntries";
import { createTaskQueue, type TaskQueue } from "@/utils/taskQueue";

export type DiaryState = StoredDiary & {
  loadStatus: "loading" | "ready" | "failed";
  /** The entries among `records`, newest first. */
  entries: DiaryEntry[];
  /** Counts the fan's changes. Each one starts a sync. */
  editCount: number;
  /** Whether every entry's game has been fetched since the app started. */
  hasRefreshedAllGames: boolean;
  isSyncing: boolean;
  /** The cause of the last sync's failure, or null. */
  syncError: unknown;
  consecutiveFailureCount: number;
};

/** What a diary uses of the phone. Passing it in lets the same code run under Node. */
export type DiaryEnvironment = {
  storage: KeyValueStorage;
  photoStorage: PhotoStorage;
  generateId: () => string;
  getTimeMs: () => number;
};

type ChangeSelector = (state: DiaryState) => RecordChange[] | Promise<RecordChange[]>;

export type Diary = {
  /** Null for the guest's diary. */
  accountId: string | null;
  environment: DiaryEnvironment;
  store: StoreApi<DiaryState>;
  /** Reads the stored diary unless it is loaded. A failure sets `loadStatus`. */
  load: () => Promise<void>;
  /**
   * Stores the changes, shows them, and deletes the photo files that they leave unused unless
   * `keepPhotos` is set. Updates run one at a time, on the loaded diary.
   */
  update: (getChanges: ChangeSelector, options?: { keepPhotos: boolean }) => Promise<void>;
  saveCursor: (cursor: string | null) => Promise<void>;
  enqueueSync: TaskQueue;
};

const INITIAL_STATE: DiaryState = {
  loadStatus: "loading",
  records: new Map(),
  entries: [],
  unreadableIds: [],
  cursor: null,
  editCount: 0,
  hasRefreshedAllGames: false,
  isSyncing: false,
  syncError: null,
  consecutiveFailureCount: 0,
};

export function createDiary(accountId: string | null, environment: DiaryEnvironment): Diary {
  const persistence = createDiaryPersistence(environment.storage, accountId ?? "guest");
  const store = createStore<DiaryState>(() => INITIAL_STATE);
  const enqueueUpdate = createTaskQueue();

  async function getLoadedState(): Promise<DiaryState> {
    if (store.getState().loadStatus !== "ready") {
      const stored = await persistence.readDiary();
      store.setState({ ...stored, entries: listEntries(stored.records), loadStatus: "ready" });
    }
    return store.getState();
  }

  async function load(): Promise<void> {
    await enqueueUpdate(getLoadedState).catch(() => store.setState({ loadStatus: "failed" }));
  }

  function update(getChanges: ChangeSelector, { keepPhotos = false } = {}): Promise<void> {
    return enqueueUpdate(async () => {
      const state = await getLoadedState();
      const changes = (await getChanges(state)).filter((change) => isEffective(change, state));
      if (changes.length === 0) return;
      await persistence.writeChanges(changes);
      store.setState(applyChanges(state, changes));
      const unusedKeys = keepPhotos ? [] : listUnusedPhotoKeys(state, changes);
      await Promise.allSettled(unusedKeys.map((key) => environment.photoStorage.deletePhoto(key)));
    });
  }

  async function saveCursor(cursor: string | null): Promise<void> {
    await persistence.writeCursor(cursor);
    store.setState({ cursor });
  }

  return {
    accountId,
    environment,
    store,
    load,
    update,
    saveCursor,
    enqueueSync: createTaskQueue(),
  };
}

function listEntries(records: StoredDiary["records"]): DiaryEntry[] {
  return sortNewestFirst([...records.values()].filter(isEntry));
}

/** An equal record is neither written nor replaced, so its row does not re-render. */
function isEffective({ id, record }: RecordChange, state: DiaryState): boolean {
  const isEqual = JSON.stringify(record) === JSON.stringify(state.records.get(id) ?? null);
  return !isEqual || state.unreadableIds.includes(id);
}

function applyChanges(state: DiaryState, changes: RecordChange[]): Partial<DiaryState> {
  const records = new Map(state.records);
  for (const { id, record } of changes) {
    if (record) records.set(id, record);
    else records.delete(id);
  }
  const unreadableIds = state.unreadableIds.filter(
    (id) => !changes.some((change) => change.id === id),
  );
  return { records, entries: listEntries(records), unreadableIds };
}

function listUnusedPhotoKeys(previousState: DiaryState, changes: RecordChange[]): string[] {
  return changes.flatMap(({ id, record }) => {
    const previous = previousState.records.get(id);
    const keptKeys = isEntry(record) ? listPhotoKeys(record) : [];
    return isEntry(previous)
      ? listPhotoKeys(previous).filter((key) => !keptKeys.includes(key))
      : [];
  });
}

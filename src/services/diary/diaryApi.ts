import type { AxiosInstance } from "axios";
import type { PhotoStorage } from "@/adapters/photoStorage";
import { uploadPhoto } from "@/services/photoUpload";
import type { DiaryChanges, DiaryWrite, DiaryWriteResult } from "@/types/diary";
import type { GameSummary } from "@/types/games";
import type { PickedPhoto } from "@/types/photos";

/** The most entries, deletions or game ids that the server takes in one request. */
export const MAX_BATCH_SIZE = 100;

export type DiaryApi = ReturnType<typeof createDiaryApi>;

/** Requests are pinned to `userId`, so a sync that outlives a sign-out reaches no other account. */
export function createDiaryApi(client: AxiosInstance, userId: string) {
  const config = { userId };

  return {
    async migrateEntries(entries: DiaryWrite[]): Promise<DiaryWriteResult[]> {
      return (await client.post<DiaryWriteResult[]>("/diary/migrate", { entries }, config)).data;
    },

    async pushChanges(
      entries: DiaryWrite[],
      deletedIds: string[] = [],
    ): Promise<DiaryWriteResult[]> {
      const body = { entries, deleted_entry_ids: deletedIds };
      return (await client.post<DiaryWriteResult[]>("/diary/changes", body, config)).data;
    },

    async pullChanges(cursor: string | null): Promise<DiaryChanges> {
      const params = { cursor };
      return (await client.get<DiaryChanges>("/diary/changes", { ...config, params })).data;
    },

    uploadPhoto(photoStorage: PhotoStorage, photo: PickedPhoto): Promise<void> {
      return uploadPhoto(client, photoStorage, photo, config);
    },
  };
}

export async function fetchDiaryGames(
  client: AxiosInstance,
  gameIds: string[],
): Promise<GameSummary[]> {
  const config = { params: { id: gameIds }, paramsSerializer: { indexes: null } };
  return (await client.get<GameSummary[]>("/diary/games", config)).data;
}

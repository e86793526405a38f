import type { Schemas } from "./api";
import type { GameSummary } from "./games";
import type { PhotoReference } from "./photos";

export type DiaryWrite = Schemas["DiaryWrite"];
export type DiaryWriteResult = Schemas["DiaryWriteResult"];
export type DiaryChanges = Schemas["DiaryChanges"];
export type SyncedDiaryEntry = Schemas["SyncedDiaryEntry"];

/**
 * An entry's copy of its game. `date` is the date attended, and `start_time`, `venue` and
 * `theme_day` are that date's. `status` is `postponed` if the game was not played on it.
 */
export type DiaryGame = Pick<
  GameSummary,
  | "id"
  | "season"
  | "kind"
  | "date"
  | "start_time"
  | "venue"
  | "theme_day"
  | "status"
  | "away_score"
  | "home_score"
> & { away_team_id: string; home_team_id: string };

/** `local` is a guest's entry, until an account has accepted it. */
export type DiarySyncState = "local" | "pending" | "synced" | "not_backed_up";

export type DiaryRefusalReason =
  Exclude<DiaryWriteResult["status"], "applied" | "photos_missing"> | "photo_unreadable";

export type DiaryRefusal = {
  reason: DiaryRefusalReason;
  /** The account's version, which discarding the refused one restores. */
  server_entry: DiaryEntry | null;
};

type DiaryContent = Pick<
  SyncedDiaryEntry,
  "supported_team_id" | "seat" | "spend_twd" | "companions" | "note"
> & { game: DiaryGame };

export type DiaryEntry = DiaryContent &
  Pick<SyncedDiaryEntry, "id" | "ticket_photo_key" | "photo_keys" | "created_at" | "updated_at"> & {
    sync_state: DiarySyncState;
    /** Set only in the `not_backed_up` state. */
    refusal: DiaryRefusal | null;
    /** Null only in the `synced` state. */
    unsynced_write: Pick<DiaryWrite, "write_id" | "removed_photo_keys"> | null;
  };

/** A deletion that the server has not acknowledged. */
type PendingDeletion = { id: string; sync_state: "pending_deletion" };

/** What the phone stores under one entry's id. */
export type DiaryRecord = DiaryEntry | PendingDeletion;

/** The editor's values. */
export type DiaryDraft = DiaryContent & {
  ticket_photo: PhotoReference | null;
  photos: PhotoReference[];
};

export type DiaryOutcome = "win" | "loss" | "tie" | "none";

export type AttendanceRecord = {
  gameCount: number;
  wins: number;
  losses: number;
  ties: number;
  /** Null when no game was won or lost. */
  winRate: number | null;
};

import { COMMUNITY_QUERY_KEY } from "./community";

/** The room id of a game is the game's id, and that of a thread is the thread's id. */
export const LOUNGE_ROOM_ID = "lounge";

export const MAX_MESSAGE_LENGTH = 500;
export const MAX_THREAD_TITLE_LENGTH = 30;

export const QUOTA_QUERY_KEY = [...COMMUNITY_QUERY_KEY, "quota"];
export const ROOM_SCHEDULE_QUERY_KEY = [...COMMUNITY_QUERY_KEY, "room-schedule"];
export const THREADS_QUERY_KEY = [...COMMUNITY_QUERY_KEY, "threads"];

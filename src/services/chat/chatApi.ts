import { apiClient } from "@/services/apiClient";
import type {
  GameRoomPreview,
  MessagePage,
  MessageQuota,
  NewThread,
  RoomSchedule,
  Thread,
  TimelinePlay,
} from "@/types/chat";

export async function fetchMessagePage(roomId: string, cursor: string | null) {
  const path = `/chat/rooms/${roomId}/messages`;
  return (await apiClient.get<MessagePage>(path, { params: { cursor } })).data;
}

export async function fetchMessageQuota() {
  return (await apiClient.get<MessageQuota>("/chat/quota")).data;
}

export async function fetchGameRooms() {
  return (await apiClient.get<GameRoomPreview[]>("/chat/games")).data;
}

export async function fetchRoomSchedule(gameId: string) {
  return (await apiClient.get<RoomSchedule>(`/chat/games/${gameId}/schedule`)).data;
}

export async function fetchTimelinePlays(gameId: string) {
  return (await apiClient.get<TimelinePlay[]>(`/chat/games/${gameId}/plays`)).data;
}

export async function fetchThreads(gameId: string) {
  return (await apiClient.get<Thread[]>(`/chat/games/${gameId}/threads`)).data;
}

export async function createThread(gameId: string, draft: NewThread) {
  return (await apiClient.post<Thread>(`/chat/games/${gameId}/threads`, draft)).data;
}

import type { Author } from "@/types/moderation";
import { apiClient } from "./apiClient";

export async function fetchBlockedUsers(): Promise<Author[]> {
  return (await apiClient.get<Author[]>("/blocks")).data;
}

export async function blockUser(userId: string): Promise<void> {
  await apiClient.put(`/blocks/${userId}`);
}

export async function unblockUser(userId: string): Promise<void> {
  await apiClient.delete(`/blocks/${userId}`);
}

import type { Schemas } from "@/types/api";
import { anonymousClient } from "./httpClient";

let accessToken: string | null = null;
let pendingRequest: Promise<string> | null = null;

/** Returns the current access token. Concurrent callers share one request for a new one. */
export async function getAccessToken(): Promise<string> {
  if (accessToken) return accessToken;
  pendingRequest ??= requestAccessToken().finally(() => {
    pendingRequest = null;
  });
  return pendingRequest;
}

/** Discards a token that the server rejected, unless it has already been replaced. */
export function invalidateAccessToken(rejectedToken: string): void {
  if (accessToken === rejectedToken) accessToken = null;
}

async function requestAccessToken(): Promise<string> {
  const { data } = await anonymousClient.post<Schemas["GuestToken"]>("/auth/guest");
  accessToken = data.access_token;
  return accessToken;
}

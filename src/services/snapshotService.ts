import { HttpStatusCode } from "axios";
import { apiClient } from "./apiClient";

/** A response that the server builds from the league's data, with the age of that data. */
export type Snapshot<Content> = {
  content: Content;
  etag: string | null;
  /** The server's last successful read of the league, whether or not anything had changed. */
  readAt: string | null;
  isSourceStale: boolean;
};

/** Fetches `path` unless it still has the ETag of `previous`, whose `content` is then reused. */
export async function fetchSnapshot<Content>(
  path: string,
  previous?: Snapshot<Content>,
): Promise<Snapshot<Content>> {
  const { data, headers, status } = await apiClient.get<Content>(path, {
    headers: { "If-None-Match": previous?.etag },
    validateStatus: (code) => code === HttpStatusCode.Ok || code === HttpStatusCode.NotModified,
  });
  const sourceStatus = {
    readAt: headers["league-read-at"] ?? null,
    isSourceStale: ["stale", "blocked"].includes(headers["league-state"]),
  };
  if (previous && status === HttpStatusCode.NotModified) return { ...previous, ...sourceStatus };
  return { content: data, etag: headers.etag ?? null, ...sourceStatus };
}

export function selectContent<Content>(snapshot: Snapshot<Content>): Content {
  return snapshot.content;
}

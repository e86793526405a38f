/** The prefix of every query whose result depends on blocks and on moderators' decisions. */
export const COMMUNITY_QUERY_KEY = ["community"] as const;

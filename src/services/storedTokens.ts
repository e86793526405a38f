import type { TokenStorage } from "@/adapters/tokenStorage";
import type { TokenPair } from "@/types/account";

type StoredTokens = {
  "guest-token": string;
  "user-tokens": TokenPair & { userId: string };
  /** The refresh tokens of sign-outs that have not reached the server. */
  "pending-revocations": string[];
};

let tokenStorage: TokenStorage | undefined;

export function setTokenStorage(storage: TokenStorage): void {
  tokenStorage = storage;
}

function getTokenStorage(): TokenStorage {
  if (!tokenStorage) throw new Error("tokenStorage was used before restoreAuthSession");
  return tokenStorage;
}

/** Returns null for a value that is missing, or that the phone can no longer decrypt. */
export async function readTokens<Key extends keyof StoredTokens>(
  key: Key,
): Promise<StoredTokens[Key] | null> {
  const json = await getTokenStorage()
    .getItem(key)
    .catch(() => null);
  return json === null ? null : JSON.parse(json);
}

export function writeTokens<Key extends keyof StoredTokens>(
  key: Key,
  value: StoredTokens[Key],
): Promise<void> {
  return getTokenStorage().setItem(key, JSON.stringify(value));
}

export function removeTokens(key: keyof StoredTokens): Promise<void> {
  return getTokenStorage().removeItem(key);
}

import type { TokenStorage } from "@/adapters/tokenStorage";
import { useAuthStore } from "@/stores/authStore";
import type { SignInResult, TokenPair } from "@/types/account";
import type { Schemas } from "@/types/api";
import { ApiError, hasErrorCode } from "./apiError";
import { anonymousClient } from "./httpClient";
import { readTokens, removeTokens, setTokenStorage, writeTokens } from "./storedTokens";

type Session = { accessToken: string | null; pendingRenewal?: Promise<string> };
type UserSession = Session & { userId: string; refreshToken: string };

let guestSession: Session = { accessToken: null };
let userSession: UserSession | null = null;

/** Loads the account and its tokens from the phone, without a network call. */
export async function restoreAuthSession(tokenStorage: TokenStorage): Promise<void> {
  setTokenStorage(tokenStorage);
  const [guestToken, tokens] = await Promise.all([
    readTokens("guest-token"),
    readTokens("user-tokens"),
    useAuthStore.persist.rehydrate(),
  ]);
  const { account } = useAuthStore.getState();
  guestSession = { accessToken: guestToken };
  // The iOS keychain outlives an uninstall, so tokens count only with their account.
  userSession =
    tokens && tokens.userId === account?.id ? createUserSession(tokens.userId, tokens) : null;
  useAuthStore.setState({ isSessionExpired: account !== null && userSession === null });
}

export async function startUserSession({ user, ...tokens }: SignInResult): Promise<void> {
  await storeUserTokens(user.id, tokens);
  userSession = createUserSession(user.id, tokens);
  useAuthStore.setState({ account: user, isSessionExpired: false });
}

/** Makes this phone a guest. */
export async function endUserSession(): Promise<void> {
  userSession = null;
  useAuthStore.setState({ account: null, isSessionExpired: false });
  await removeTokens("user-tokens");
}

export function getSessionUserId(): string | null {
  return userSession?.userId ?? null;
}

/**
 * Returns an access token of `userId`, or a guest token for null. Rejects with `sign_in_required`
 * when that user is not the one signed in.
 */
export async function getAccessToken(userId = getSessionUserId()): Promise<string> {
  if (userId === null) return getOrRenewToken(guestSession, requestGuestToken);
  const session = userSession;
  if (session?.userId !== userId) throw createSignInRequiredError();
  return getOrRenewToken(session, () => refreshUserTokens(session));
}

/** Discards a token that the server rejected, unless it has already been replaced. */
export function invalidateAccessToken(rejectedToken: string): void {
  for (const session of [guestSession, userSession]) {
    if (session?.accessToken === rejectedToken) session.accessToken = null;
  }
}

/** Concurrent callers share one renewal. */
async function getOrRenewToken(session: Session, renewToken: () => Promise<string>) {
  if (session.accessToken) return session.accessToken;
  session.pendingRenewal ??= renewToken()
    .then((accessToken) => (session.accessToken = accessToken))
    .finally(() => (session.pendingRenewal = undefined));
  return session.pendingRenewal;
}

async function requestGuestToken(): Promise<string> {
  const { data } = await anonymousClient.post<Schemas["GuestToken"]>("/auth/guest");
  // The stored copy only saves a request at the next start, so scores load without it.
  await writeTokens("guest-token", data.access_token).catch(() => undefined);
  return data.access_token;
}

async function refreshUserTokens(session: UserSession): Promise<string> {
  const tokens = await requestTokenRotation(session);
  if (session !== userSession) throw createSignInRequiredError();
  if (!tokens) {
    userSession = null;
    useAuthStore.setState({ isSessionExpired: true });
    await removeTokens("user-tokens");
    throw createSignInRequiredError();
  }
  // Stored before use: using the new refresh token invalidates the one on the phone.
  await storeUserTokens(session.userId, tokens);
  session.refreshToken = tokens.refresh_token;
  return tokens.access_token;
}

/** Returns null only when the server reports an expired session. Any other failure rejects. */
async function requestTokenRotation(session: UserSession): Promise<TokenPair | null> {
  try {
    const body = { refresh_token: session.refreshToken };
    return (await anonymousClient.post<TokenPair>("/auth/refresh", body)).data;
  } catch (error) {
    if (hasErrorCode(error, "session_expired")) return null;
    if (!hasErrorCode(error, "account_deleted")) throw error;
    useAuthStore.setState({ deletedAccountId: session.userId });
    throw createSignInRequiredError();
  }
}

function createUserSession(userId: string, tokens: TokenPair): UserSession {
  return { userId, accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
}

function storeUserTokens(userId: string, { access_token, refresh_token }: TokenPair) {
  return writeTokens("user-tokens", { userId, access_token, refresh_token });
}

function createSignInRequiredError(): ApiError {
  return new ApiError("sign_in_required", "the request's user is no longer signed in");
}

import { useAuthStore } from "@/stores/authStore";
import type {
  SignInCodeReceipt,
  SignInCodeRequest,
  SignInCodeVerification,
  SignInResult,
} from "@/types/account";
import { mergeFavoriteTeam } from "./accountService";
import { apiClient } from "./apiClient";
import { endUserSession, startUserSession } from "./authSession";
import { anonymousClient } from "./httpClient";
import { readTokens, writeTokens } from "./storedTokens";

export async function requestSignInCode(request: SignInCodeRequest): Promise<SignInCodeReceipt> {
  return (await anonymousClient.post<SignInCodeReceipt>("/auth/request", request)).data;
}

export async function signInWithCode(verification: SignInCodeVerification): Promise<SignInResult> {
  const { data } = await anonymousClient.post<SignInResult>("/auth/verify", verification);
  await completeSignIn(data);
  return data;
}

export async function completeSignIn(result: SignInResult): Promise<void> {
  const { account } = useAuthStore.getState();
  mergeFavoriteTeam(result.user, account?.id === result.user.id ? account : null);
  await startUserSession(result);
}

/** Signs out without a network call. `revokePendingTokens` tells the server afterwards. */
export async function signOut(): Promise<void> {
  const tokens = await readTokens("user-tokens");
  if (tokens) {
    const pendingTokens = await readPendingTokens();
    await writeTokens("pending-revocations", [...pendingTokens, tokens.refresh_token]);
  }
  await endUserSession();
}

export async function revokePendingTokens(): Promise<void> {
  for (const refreshToken of await readPendingTokens()) {
    await apiClient.post("/auth/sign-out", { refresh_token: refreshToken });
    const remainingTokens = (await readPendingTokens()).filter((token) => token !== refreshToken);
    await writeTokens("pending-revocations", remainingTokens);
  }
}

async function readPendingTokens(): Promise<string[]> {
  return (await readTokens("pending-revocations")) ?? [];
}

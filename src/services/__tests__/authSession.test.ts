import AsyncStorage from "@react-native-async-storage/async-storage";
import { http, HttpResponse } from "msw";
import { apiClient } from "@/services/apiClient";
import { completeSignIn, revokePendingTokens, signOut } from "@/services/authService";
import { restoreAuthSession } from "@/services/authSession";
import { getCurrentUser, selectAccountId, useAuthStore } from "@/stores/authStore";
import {
  buildSignInResult,
  buildUserProfile,
  signInTestUser,
  TEST_USER_ID,
} from "@/testing/accounts";
import { API_URL, mockRefusal, mockRoute, mockServer } from "@/testing/mockServer";
import { fakeTokenStorage } from "../../../dev/fakes/tokenStorage";

const INITIAL_TOKENS = buildSignInResult();
const ROTATED_TOKENS = { access_token: "rotated-access", refresh_token: "rotated-refresh" };
const OTHER_SIGN_IN = buildSignInResult(buildUserProfile({ id: "other-user" }));

/** Mocks `/example` to refuse the initial access token, and returns the tokens it receives. */
function mockProtectedRoute(beforeResponse = async () => {}) {
  const receivedTokens: string[] = [];
  mockServer.use(
    http.all(`${API_URL}/example`, async ({ request }) => {
      const token = request.headers.get("Authorization").replace("Bearer ", "");
      receivedTokens.push(token);
      await beforeResponse();
      if (token !== INITIAL_TOKENS.access_token) return HttpResponse.json({});
      return HttpResponse.json({ code: "invalid_token" }, { status: 401 });
    }),
  );
  return receivedTokens;
}

function mockExpiredRefreshToken() {
  mockRefusal("post", "/auth/refresh", "session_expired", {}, 401);
}

beforeEach(() => signInTestUser());

describe("an expired access token", () => {
  test("concurrent requests share one refresh", async () => {
    mockProtectedRoute();
    const refreshRequests = mockRoute("post", "/auth/refresh", ROTATED_TOKENS);

    await Promise.all([1, 2, 3].map(() => apiClient.post("/example")));

    expect(refreshRequests).toHaveLength(1);
  });

  test("the rotated tokens survive a restart", async () => {
    mockProtectedRoute();
    mockRoute("post", "/auth/refresh", ROTATED_TOKENS);
    await apiClient.post("/example");

    await restoreAuthSession(fakeTokenStorage);
    const receivedTokens = mockProtectedRoute();
    await apiClient.post("/example");

    expect(receivedTokens).toEqual([ROTATED_TOKENS.access_token]);
  });

  test.each([
    ["a network failure", () => HttpResponse.error()],
    ["a server error", () => HttpResponse.json({ code: "internal_error" }, { status: 500 })],
    ["a captive portal's 401", () => HttpResponse.html("Wi-Fi login", { status: 401 })],
  ])("%s during the refresh does not sign the user out", async (_name, respond) => {
    mockProtectedRoute();
    mockServer.use(http.post(`${API_URL}/auth/refresh`, respond));

    await expect(apiClient.get("/example")).rejects.toThrow();

    expect(getCurrentUser()?.id).toBe(TEST_USER_ID);
  });
});

describe("an expired refresh token", () => {
  beforeEach(mockExpiredRefreshToken);

  test("a write asks for sign-in", async () => {
    mockProtectedRoute();

    await expect(apiClient.post("/example")).rejects.toMatchObject({ code: "sign_in_required" });
  });

  test("a read continues with a guest token", async () => {
    const receivedTokens = mockProtectedRoute();

    await apiClient.get("/example");

    expect(receivedTokens).toEqual([INITIAL_TOKENS.access_token, "guest-token"]);
  });

  test("the account stays on the phone across a restart, without a current user", async () => {
    mockProtectedRoute();
    await apiClient.get("/example");

    await restoreAuthSession(fakeTokenStorage);

    expect(selectAccountId(useAuthStore.getState())).toBe(TEST_USER_ID);
    expect(getCurrentUser()).toBeNull();
  });
});

describe("a change of account", () => {
  test("a request in flight is not retried with the new account's token", async () => {
    const receivedTokens = mockProtectedRoute(() => completeSignIn(OTHER_SIGN_IN));

    await expect(apiClient.post("/example")).rejects.toMatchObject({ code: "sign_in_required" });

    expect(receivedTokens).toEqual([INITIAL_TOKENS.access_token]);
  });

  test("a request pinned to the previous account is not sent", async () => {
    const receivedTokens = mockProtectedRoute();
    await completeSignIn(OTHER_SIGN_IN);

    await expect(apiClient.get("/example", { userId: TEST_USER_ID })).rejects.toThrow();

    expect(receivedTokens).toEqual([]);
  });

  test("a refresh in flight does not overwrite the new account's stored tokens", async () => {
    mockProtectedRoute();
    mockServer.use(
      http.post(`${API_URL}/auth/refresh`, async () => {
        await completeSignIn(OTHER_SIGN_IN);
        return HttpResponse.json(ROTATED_TOKENS);
      }),
    );
    await expect(apiClient.post("/example")).rejects.toThrow();

    await restoreAuthSession(fakeTokenStorage);

    expect(getCurrentUser()?.id).toBe(OTHER_SIGN_IN.user.id);
  });
});

test("tokens that the keychain kept through a reinstall are not used", async () => {
  useAuthStore.setState(useAuthStore.getInitialState());
  await AsyncStorage.removeItem("auth");
  await restoreAuthSession(fakeTokenStorage);
  const receivedTokens = mockProtectedRoute();

  await apiClient.get("/example");

  expect(receivedTokens).toEqual(["guest-token"]);
});

test("a sign-out that could not reach the server is sent later, once", async () => {
  await signOut();
  await expect(revokePendingTokens()).rejects.toMatchObject({ code: "network_error" });
  const requests = mockRoute("post", "/auth/sign-out", {});

  await revokePendingTokens();
  await revokePendingTokens();

  const bodies = await Promise.all(requests.map((request) => request.json()));
  expect(bodies).toEqual([{ refresh_token: INITIAL_TOKENS.refresh_token }]);
});

import { act, renderHook, waitFor } from "@testing-library/react-native";
import { useProExpiry } from "@/hooks/useProExpiry";
import { revalidatePro } from "@/services/proExpiry";
import { useAuthStore } from "@/stores/authStore";
import { buildUserProfile, signInTestUser } from "@/testing/accounts";
import { buildBilling, PROOF } from "@/testing/builders/billing";
import { mockRoute } from "@/testing/mockServer";
import { createWrapper } from "@/testing/render";

const OVERDUE_PRO = { is_pro: true, pro_until: "2026-04-01T00:00:00Z" };

function getIsPro() {
  return useAuthStore.getState().account.is_pro;
}

function buildBillingWithProof(proof) {
  return buildBilling({ entitlement: async () => proof });
}

beforeEach(() => signInTestUser(OVERDUE_PRO));

test("Pro ends when pro_until passes while the server is unreachable", async () => {
  jest.useFakeTimers({ now: new Date("2026-03-31T23:59:00Z") });
  renderHook(useProExpiry, { wrapper: createWrapper() });

  act(() => jest.advanceTimersByTime(60_000));

  await waitFor(() => expect(getIsPro()).toBe(false));
});

test("overdue Pro ends for an expired session", async () => {
  useAuthStore.setState({ isSessionExpired: true });

  await revalidatePro(buildBillingWithProof(null));

  expect(getIsPro()).toBe(false);
});

test("overdue Pro continues offline when the store has renewed it", async () => {
  await revalidatePro(buildBillingWithProof(PROOF));

  expect(getIsPro()).toBe(true);
});

test("the server's answer overrides a phone clock that is ahead", async () => {
  mockRoute("get", "/me", buildUserProfile(OVERDUE_PRO));

  await revalidatePro(buildBillingWithProof(null));

  expect(getIsPro()).toBe(true);
});

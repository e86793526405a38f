import { focusManager } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { getCurrentUser } from "@/stores/authStore";
import { signInTestUser } from "@/testing/accounts";
import { buildBilling, mockProofAccepted, PROOF } from "@/testing/builders/billing";
import { createWrapper, setOnline } from "@/testing/render";
import { useEntitlementSync } from "../useEntitlementSync";

/** The store has `initialProof` at launch, and `PROOF` from then on. */
function renderSync(initialProof) {
  const billing = buildBilling({
    entitlement: jest.fn().mockResolvedValueOnce(initialProof).mockResolvedValue(PROOF),
    onEntitlementChange: jest.fn(() => () => {}),
  });
  mockProofAccepted();
  renderHook(useEntitlementSync, { wrapper: createWrapper({ billing }) });
  return billing;
}

function reconnect() {
  setOnline(false);
  setOnline(true);
}

function returnToForeground() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
}

function reportEntitlementChange(billing) {
  const [listener] = billing.onEntitlementChange.mock.lastCall;
  listener();
}

test("redeems the entitlement at launch", async () => {
  await signInTestUser();

  renderSync(PROOF);

  await waitFor(() => expect(getCurrentUser().is_pro).toBe(true));
});

test.each([
  ["the phone reconnects", reconnect],
  ["the app returns to the foreground", returnToForeground],
  ["the store reports a change", reportEntitlementChange],
])("redeems the entitlement when %s", async (_event, triggerEvent) => {
  await signInTestUser();
  const billing = renderSync(null);

  triggerEvent(billing);

  await waitFor(() => expect(getCurrentUser().is_pro).toBe(true));
});

test("does not read the store for a guest", () => {
  expect(renderSync(PROOF).entitlement).not.toHaveBeenCalled();
});

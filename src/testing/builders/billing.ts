import { fakeBilling } from "../../../dev/fakes/billing";
import { buildUserProfile } from "../accounts";
import { mockRoute } from "../mockServer";

export const PROOF = "signed-transaction";

/** A store with the fake's prices that grants every purchase without the dev server. */
export function buildBilling(overrides = {}) {
  return {
    ...fakeBilling,
    purchase: jest.fn(async () => ({ status: "purchased", proof: PROOF })),
    restore: async () => PROOF,
    ...overrides,
  };
}

export function mockSubscription(overrides = {}) {
  const subscription = {
    plan: "pro_yearly",
    state: "active",
    ends_at: "2027-03-28T16:30:00Z",
    will_renew: true,
    ...overrides,
  };
  mockRoute("get", "/billing/status", { subscription, is_trial_eligible: false });
}

/** Makes the server accept a proof and report Pro. Returns the requests that carry a proof. */
export function mockProofAccepted() {
  mockRoute("get", "/me", buildUserProfile({ is_pro: true }));
  return mockRoute("post", "/billing/purchases", {});
}

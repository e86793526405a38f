import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { SnackbarHost } from "@/components/ui/SnackbarHost";
import { buildUserProfile, signInTestUser } from "@/testing/accounts";
import {
  buildBilling,
  mockProofAccepted,
  mockSubscription,
  PROOF,
} from "@/testing/builders/billing";
import { pressButton } from "@/testing/interactions";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { renderComponent } from "@/testing/render";
import { RestorePurchasesRow } from "../RestorePurchasesRow";
import { SubscriptionRow } from "../SubscriptionRow";

describe("SubscriptionRow", () => {
  test.each([
    [{ state: "trial" }, "Trial ends"],
    [{ state: "active" }, "Renews"],
    [{ state: "trial", will_renew: false }, "Ends"],
    [{ state: "grace_period" }, "Fix payment by"],
    [{ state: "expired" }, "Ended"],
  ])("summarizes %j with its Taipei date", async (subscription, expectedLabel) => {
    mockSubscription({ ...subscription, ends_at: "2027-03-28T16:30:00Z" });
    await signInTestUser({ is_pro: subscription.state !== "expired" });

    renderComponent(<SubscriptionRow />);

    expect(await screen.findByText(`${expectedLabel} Mar 29, 2027`)).toBeVisible();
  });

  test("opens the store's page to manage the subscription", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    mockSubscription();
    await signInTestUser({ is_pro: true });
    renderComponent(<SubscriptionRow />);

    await pressButton(/Pro yearly/);
    await pressButton("Manage subscription");

    expect(openUrl).toHaveBeenCalledWith("https://apps.apple.com/account/subscriptions");
  });
});

describe("RestorePurchasesRow", () => {
  async function pressRestore(billingOverrides = {}) {
    await signInTestUser();
    renderComponent(
      <>
        <RestorePurchasesRow />
        <SnackbarHost />
      </>,
      { adapters: { billing: buildBilling(billingOverrides) } },
    );
    await pressButton("Restore purchases");
  }

  test("sends the restored proof to the server", async () => {
    const requests = mockProofAccepted();

    await pressRestore();

    await screen.findByText("Pro restored");
    expect(await requests[0].json()).toEqual({ proof: PROOF });
  });

  test("says when there is nothing to restore", async () => {
    mockRoute("get", "/me", buildUserProfile());

    await pressRestore({ restore: async () => null });

    expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
  });

  test("finds the account's Pro on a phone whose store has no purchase", async () => {
    mockRoute("get", "/me", buildUserProfile({ is_pro: true }));

    await pressRestore({ restore: async () => null });

    expect(await screen.findByText("Pro restored")).toBeOnTheScreen();
  });

  test("says when the store cannot be reached", async () => {
    await pressRestore({ restore: () => Promise.reject(new Error("timeout")) });

    expect(await screen.findByText(/Can't reach the App Store/)).toBeOnTheScreen();
  });

  test("says when the purchase belongs to another account", async () => {
    mockRefusal("post", "/billing/purchases", "purchase_bound_to_other_account");

    await pressRestore();

    expect(await screen.findByText(/belongs to another Homestand account/)).toBeOnTheScreen();
  });
});

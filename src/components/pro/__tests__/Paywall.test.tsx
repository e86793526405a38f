import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import PaywallScreen from "@/app/paywall";
import { signInTestUser } from "@/testing/accounts";
import {
  buildBilling,
  mockProofAccepted,
  mockSubscription,
  PROOF,
} from "@/testing/builders/billing";
import { pressButton } from "@/testing/interactions";
import { mockRefusal } from "@/testing/mockServer";
import { renderComponent, setOnline } from "@/testing/render";
import { PaywallOffer } from "../PaywallOffer";

function renderPaywall(billingOverrides = {}) {
  const billing = buildBilling(billingOverrides);
  renderComponent(<PaywallScreen />, { adapters: { billing } });
  return billing;
}

describe("offer", () => {
  test("names the limit that opened it", async () => {
    renderComponent(<PaywallOffer reason="diary_entries" />);
    await screen.findByText("NT$690");

    expect(screen.getByText("You've filled all 20 free diary entries.")).toBeVisible();
  });

  test("shows the store's price and the renewal terms", async () => {
    const product = { id: "pro_yearly", displayPrice: "¥3,200", price: 3200, trialDayCount: null };
    renderPaywall({ getProducts: async () => [product] });

    expect(
      await screen.findByText("¥3,200 a year. Renews automatically until you cancel."),
    ).toBeVisible();
  });

  test("labels the trial for an eligible account", async () => {
    await signInTestUser();
    renderPaywall();

    expect(await screen.findByRole("radio", { checked: true })).toHaveTextContent(
      /7-day free trial/,
    );
  });

  test("offers no trial to an account that has used it", async () => {
    mockSubscription({ state: "expired" });
    await signInTestUser({ pro_until: "2026-04-01T00:00:00Z" });
    renderPaywall();

    expect(await screen.findByRole("button", { name: "Subscribe" })).toBeVisible();
    expect(screen.queryByText(/free trial/)).toBeNull();
  });

  test("retries when the store returns no products", async () => {
    const getProducts = jest.fn(buildBilling().getProducts).mockResolvedValueOnce([]);
    renderPaywall({ getProducts });

    await pressButton("Retry");

    expect(await screen.findByText("NT$690")).toBeVisible();
  });

  test("sells nothing on a phone without a store", () => {
    renderPaywall({ isAvailable: false });

    expect(screen.getByText("Subscribing isn't available on this phone")).toBeVisible();
    expect(screen.queryByRole("button", { name: /subscribe/i })).toBeNull();
  });

  test("disables the purchase while offline", async () => {
    renderPaywall();
    await screen.findByText("NT$690");

    setOnline(false);

    expect(screen.getByRole("button", { name: "You're offline" })).toBeDisabled();
  });

  test("sends a guest to sign in instead of the store", async () => {
    const pushRoute = jest.spyOn(router, "push").mockImplementation();
    const billing = renderPaywall();

    await pressButton("Sign in to subscribe");

    expect(pushRoute).toHaveBeenCalledWith("/sign-in");
    expect(billing.purchase).not.toHaveBeenCalled();
  });
});

describe("purchase", () => {
  test("buys the selected plan for the signed-in user", async () => {
    mockProofAccepted();
    const user = await signInTestUser();
    const billing = renderPaywall();

    fireEvent.press(await screen.findByRole("radio", { name: /Monthly/ }));
    await pressButton("Subscribe");

    expect(await screen.findByText("You're Pro")).toBeVisible();
    expect(billing.purchase).toHaveBeenCalledWith("pro_monthly", user.id);
  });

  test.each([
    ["pending", async () => ({ status: "pending" }), /waiting for approval/],
    ["cancelled", async () => ({ status: "cancelled" }), /You weren't charged/],
    ["refused", () => Promise.reject(new Error("declined")), /couldn't complete the purchase/],
  ])("explains a %s purchase", async (_outcome, purchase, expectedMessage) => {
    await signInTestUser();
    renderPaywall({ purchase });

    await pressButton("Start free trial");

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test("shows why the server refused the proof", async () => {
    mockRefusal("post", "/billing/purchases", "invalid_purchase_proof");
    await signInTestUser();
    renderPaywall();

    await pressButton("Start free trial");

    expect(await screen.findByText(/couldn't verify that purchase/)).toBeVisible();
  });

  test("resends an unconfirmed proof without a second purchase", async () => {
    await signInTestUser();
    const billing = renderPaywall({ entitlement: async () => PROOF });
    await pressButton("Start free trial");
    await screen.findByText(/Your purchase went through/);
    mockProofAccepted();

    await pressButton("Retry");

    expect(await screen.findByText("You're Pro")).toBeVisible();
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });
});

import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { queryClient } from "@/services/queryClient";
import { signInTestUser } from "@/testing/accounts";
import { buildBilling } from "@/testing/builders/billing";
import { pressButton } from "@/testing/interactions";
import { mockRoute } from "@/testing/mockServer";
import { renderComponent } from "@/testing/render";
import { AdBanner } from "../AdBanner";

const SPONSOR = {
  id: 7,
  name: "Bats & Bento",
  headline: "Second lunchbox half price",
  link_url: "https://example.com/bento",
};

const openUrl = jest.spyOn(Linking, "openURL");

async function renderBanner(sponsor, billing = buildBilling()) {
  openUrl.mockReset().mockResolvedValue(true);
  mockRoute("get", "/ads/banner", { sponsor });
  mockRoute("get", "/contact", { email: "support@example.com" });
  renderComponent(<AdBanner />, { adapters: { billing } });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

test("labels a sponsor's banner as an ad", async () => {
  await renderBanner(SPONSOR);

  await screen.findByRole("link", { name: "Ad: Second lunchbox half price. Bats & Bento" });
  expect(screen.getByText("Ad")).toBeVisible();
});

test("opens the sponsor's link", async () => {
  await renderBanner(SPONSOR);

  fireEvent.press(await screen.findByRole("link"));

  expect(openUrl).toHaveBeenCalledWith(SPONSOR.link_url);
});

test("reports the ad by email to the contact address", async () => {
  await renderBanner(SPONSOR);

  await pressButton("Ad options");
  fireEvent.press(await screen.findByRole("button", { name: /Report this ad/, disabled: false }));

  expect(openUrl).toHaveBeenCalledWith(
    "mailto:support@example.com?subject=Ad%20report%3A%20Bats%20%26%20Bento%20%237",
  );
});

test("promotes the Pro trial when there is no sponsor", async () => {
  await renderBanner(null);

  expect(await screen.findByText("Try yearly Pro free for 7 days")).toBeVisible();
});

test("promises no trial on a phone without a store", async () => {
  await renderBanner(null, buildBilling({ isAvailable: false }));

  expect(await screen.findByText("Get Homestand Pro")).toBeVisible();
});

test("disappears when the fan becomes Pro", async () => {
  await renderBanner(SPONSOR);
  await screen.findByRole("link");

  await signInTestUser({ is_pro: true });

  expect(screen.queryByRole("link")).toBeNull();
});

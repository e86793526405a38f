import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import ListingScreen from "@/app/swap/[id]";
import EditListingScreen from "@/app/swap/[id]/edit";
import NewListingScreen from "@/app/swap/new";
import { signInTestUser } from "@/testing/accounts";
import { buildListing } from "@/testing/builders/swap";
import { pressButton } from "@/testing/interactions";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { createWrapper } from "@/testing/render";

const LISTING_PATH = "/swap/listings/listing-1";
const ROUTES = {
  _layout: { default: () => <Stack />, unstable_settings: { anchor: "index" } },
  index: () => null,
  paywall: () => null,
  "swap/new": NewListingScreen,
  "swap/[id]/index": ListingScreen,
  "swap/[id]/edit": EditListingScreen,
};

async function openScreen(initialUrl, profile = { is_pro: true }) {
  await signInTestUser(profile);
  return renderRouter(ROUTES, { initialUrl, wrapper: createWrapper() });
}

async function submitListing(offering, wanting) {
  fireEvent.changeText(screen.getByLabelText("Offering"), offering);
  fireEvent.changeText(screen.getByLabelText("Wanting"), wanting);
  await pressButton("Post listing");
}

test("treats whitespace as a missing item", async () => {
  await openScreen("/swap/new");

  await submitListing("Home jersey", " ");

  expect(await screen.findByRole("alert")).toHaveTextContent("Say what you'd like in return.");
});

test("keeps the text that the ticket rule refused", async () => {
  mockRefusal("post", "/swap/listings", "swap_rule_violation", { field: "offering" });
  await openScreen("/swap/new");

  await submitListing("Trade ticket for cap", "Cap");

  await screen.findByText("Tickets and sales aren't allowed in Swap");
  expect(screen.getByLabelText("Offering")).toHaveDisplayValue("Trade ticket for cap");
});

test("retries a failed listing with the same id", async () => {
  const failedRequests = mockRefusal("post", "/swap/listings", "service_unavailable");
  await openScreen("/swap/new");
  await submitListing("Home jersey", "Away cap");
  await screen.findByRole("alert");
  const retriedRequests = mockRoute("post", "/swap/listings", buildListing());

  await pressButton("Post listing");

  await screen.findByText("Comments");
  expect(await retriedRequests[0].json()).toEqual(await failedRequests[0].json());
});

test("opens the paywall when a free fan submits the form", async () => {
  const app = await openScreen("/swap/new", { is_pro: false });

  await submitListing("Home jersey", "Away cap");

  expect(app.getPathnameWithParams()).toBe("/paywall?reason=swap");
});

test("asks before discarding typed text", async () => {
  await openScreen("/swap/new");
  fireEvent.changeText(screen.getByLabelText("Offering"), "Home jersey");
  await screen.findByDisplayValue("Home jersey");

  await pressButton("Close");

  expect(await screen.findByText("Discard your changes?")).toBeVisible();
});

test("saves an edit with the listing's existing photos", async () => {
  const photo = {
    key: "photo-1",
    url: "https://example.com/1",
    thumbnail_url: "https://example.com/2",
  };
  mockRoute("get", LISTING_PATH, buildListing({ photos: [photo] }));
  const requests = mockRoute("put", LISTING_PATH, buildListing());
  const app = await openScreen("/swap/listing-1/edit");

  fireEvent.changeText(await screen.findByLabelText("Wanting"), "Towel");
  await pressButton("Save changes");

  await waitFor(() => expect(app.getPathname()).toBe("/"));
  expect(await requests[0].json()).toMatchObject({ wanting: "Towel", photo_keys: ["photo-1"] });
});

test("replaces an open listing once its author is blocked", async () => {
  mockRoute("get", LISTING_PATH, buildListing());
  mockRoute("put", "/blocks/author-1", null);
  await openScreen("/swap/listing-1");
  await pressButton("More");

  await pressButton("Block");
  await pressButton("Block");

  expect(await screen.findByText("This listing is no longer available")).toBeVisible();
});

test("disables Edit for a hidden listing", async () => {
  mockRoute("get", LISTING_PATH, buildListing({ state: "hidden" }));
  await openScreen("/swap/listing-1", { id: "author-1", is_pro: true });

  await pressButton("More");

  expect(screen.getByRole("button", { name: /^Edit/ })).toBeDisabled();
});

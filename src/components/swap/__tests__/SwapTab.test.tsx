import { act, fireEvent, screen } from "@testing-library/react-native";
import { signInTestUser } from "@/testing/accounts";
import { buildListing } from "@/testing/builders/swap";
import { pressButton } from "@/testing/interactions";
import { mockRoute } from "@/testing/mockServer";
import { renderScreen } from "@/testing/render";
import { SwapTab } from "../SwapTab";

function renderListings(items) {
  const requests = mockRoute("get", "/swap/listings", { items, next_cursor: null });
  renderScreen(<SwapTab />);
  return requests;
}

test("labels a card with its trade, author, comments and status", async () => {
  renderListings([buildListing({ status: "traded", comment_count: 1 })]);

  expect(
    await screen.findByRole("button", {
      name: "Home jersey, for Away cap, from 府城路人, 1 comment, Traded",
    }),
  ).toBeVisible();
});

test("sends one search for consecutive keystrokes", async () => {
  const requests = renderListings([]);

  for (const text of ["c", "ca", "cap "]) {
    fireEvent.changeText(screen.getByLabelText("Search Swap"), text);
  }
  await screen.findByText("Nothing matches “cap”");
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(requests.map(({ url }) => new URL(url).searchParams.get("query"))).toEqual(["", "cap"]);
});

test("hides a blocked author's listing that is still in the loaded list", async () => {
  await signInTestUser();
  mockRoute("put", "/blocks/author-1", null);
  renderListings([buildListing()]);
  const card = await screen.findByRole("button", { name: /^Home jersey/ });

  fireEvent(card, "accessibilityAction", { nativeEvent: { actionName: "block" } });
  await pressButton("Block");

  expect(await screen.findByText("Nothing to swap yet")).toBeVisible();
});

test("shows a suspension's end in Taipei time instead of Post", async () => {
  await signInTestUser({ suspended_until: "2099-01-01T16:30:00Z" });

  renderListings([]);

  await screen.findByText("Nothing to swap yet");
  expect(screen.getByText(/suspended until Fri, Jan 2 at 00:30/)).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Post/ })).toBeNull();
});

test("offers Post again when the suspension ends", async () => {
  await signInTestUser({ suspended_until: new Date(Date.now() + 50_000).toISOString() });
  renderListings([]);

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByRole("button", { name: "Post a listing" })).toBeVisible();
});

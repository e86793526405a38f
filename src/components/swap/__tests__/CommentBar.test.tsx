import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildUserProfile, signInTestUser } from "@/testing/accounts";
import { buildListing } from "@/testing/builders/swap";
import { pressButton } from "@/testing/interactions";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { renderComponent, setOnline } from "@/testing/render";
import { CommentBar } from "../CommentBar";

const COMMENTS_PATH = "/swap/listings/listing-1/comments";
const TEXT = "I have a cap";

async function renderBar(profile = {}, listing = buildListing()) {
  await signInTestUser({ is_pro: true, ...profile });
  const onSent = jest.fn();
  renderComponent(<CommentBar listing={listing} onSent={onSent} />);
  return onSent;
}

function typeComment(text = TEXT) {
  fireEvent.changeText(screen.getByLabelText("Add a comment…"), text);
}

async function sendComment() {
  typeComment();
  await pressButton("Send");
}

test("offers Pro to a free fan instead of the input", async () => {
  await renderBar({ is_pro: false });

  expect(screen.getByRole("button", { name: "Get Pro" })).toBeVisible();
  expect(screen.queryByLabelText("Add a comment…")).toBeNull();
});

test("says that a traded listing is closed", async () => {
  await renderBar({}, buildListing({ status: "traded" }));

  expect(screen.getByText(/comments are closed/)).toBeVisible();
});

test("restores the draft when the listing is opened again", async () => {
  await renderBar();
  typeComment();
  screen.unmount();

  await renderBar();

  expect(screen.getByDisplayValue(TEXT)).toBeVisible();
});

test("does not show the draft to another account", async () => {
  await renderBar();
  typeComment();
  screen.unmount();

  await renderBar({ id: "other-user" });

  expect(screen.queryByDisplayValue(TEXT)).toBeNull();
});

test("keeps the draft on screen once the listing is traded", async () => {
  await renderBar();
  typeComment();

  screen.rerender(<CommentBar listing={buildListing({ status: "traded" })} onSent={jest.fn()} />);

  expect(screen.getByDisplayValue(TEXT)).toBeDisabled();
});

test("keeps text that is typed while a comment is being sent", async () => {
  mockRoute("post", COMMENTS_PATH, {});
  const onSent = await renderBar();
  await sendComment();

  typeComment("And a towel");

  await waitFor(() => expect(onSent).toHaveBeenCalled());
  expect(screen.getByDisplayValue("And a towel")).toBeVisible();
});

test("removes a refusal once the text is edited", async () => {
  mockRefusal("post", COMMENTS_PATH, "swap_rule_violation");
  await renderBar();
  await sendComment();
  await screen.findByRole("alert");

  typeComment("And a towel");

  expect(screen.queryByRole("alert")).toBeNull();
});

test("disables sending while offline", async () => {
  await renderBar();
  typeComment();

  setOnline(false);

  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("sends a first comment only after the rules are accepted", async () => {
  mockRoute("post", "/me/accept-rules", buildUserProfile({ is_pro: true }));
  const requests = mockRoute("post", COMMENTS_PATH, {});
  await renderBar({ has_accepted_rules: false });

  await sendComment();
  await pressButton("Agree and continue");

  await screen.findByDisplayValue("");
  expect(requests).toHaveLength(1);
});

test("retries a failed comment with the same id", async () => {
  const failedRequests = mockRefusal("post", COMMENTS_PATH, "service_unavailable");
  await renderBar();
  await sendComment();
  await screen.findByRole("alert");
  const retriedRequests = mockRoute("post", COMMENTS_PATH, {});

  await pressButton("Send");

  await screen.findByDisplayValue("");
  expect(await retriedRequests[0].json()).toEqual(await failedRequests[0].json());
});

test("shows the end date after a refusal reveals a new suspension", async () => {
  mockRefusal("post", COMMENTS_PATH, "suspended");
  mockRoute("get", "/me", buildUserProfile({ suspended_until: "2099-01-01T00:00:00Z" }));
  await renderBar();

  await sendComment();

  expect(await screen.findByText(/suspended until Thu, Jan 1 at 08:00/)).toBeVisible();
});

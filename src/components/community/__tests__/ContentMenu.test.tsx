import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { signInTestUser, TEST_USER_ID } from "@/testing/accounts";
import { buildAuthor } from "@/testing/builders/moderation";
import { pressButton } from "@/testing/interactions";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { renderComponent } from "@/testing/render";
import { ContentMenu } from "../ContentMenu";
import { ContentTouchable } from "../ContentTouchable";

function MessageWithMenu({ author }) {
  const [request, setRequest] = useState(null);
  const target = { type: "message", id: "message-1", author };
  return (
    <>
      <ContentTouchable aria-label="Message" target={target} onOpenMenu={setRequest} />
      <ContentMenu request={request} onChange={setRequest} />
    </>
  );
}

function renderMessage(author = buildAuthor()) {
  renderComponent(<MessageWithMenu author={author} />);
  return screen.getByLabelText("Message");
}

async function sendReport(menuItem) {
  fireEvent(renderMessage(), "longPress");
  await pressButton(menuItem);
  fireEvent.press(screen.getByRole("radio", { name: "Spam" }));
  await pressButton("Send report");
}

test.each([
  ["Report", { target_type: "message", target_id: "message-1" }],
  ["Report user", { target_type: "user", target_id: "author-1" }],
])("%s sends its target with the chosen reason", async (menuItem, expectedTarget) => {
  await signInTestUser();
  const requests = mockRoute("post", "/reports", null);

  await sendReport(menuItem);

  await waitFor(() => expect(screen.queryByRole("radio", { name: "Spam" })).toBeNull());
  expect(await requests[0].json()).toEqual({ ...expectedTarget, reason: "spam" });
});

test("keeps the reason and explains a refused report", async () => {
  await signInTestUser();
  mockRefusal("post", "/reports", "rate_limited");

  await sendReport("Report");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Too many tries/);
  expect(screen.getByRole("radio", { name: "Spam" })).toBeChecked();
});

test("asks for confirmation after the Block accessibility action", async () => {
  await signInTestUser();

  fireEvent(renderMessage(), "accessibilityAction", { nativeEvent: { actionName: "block" } });

  expect(screen.getByText("Block 府城路人?")).toBeVisible();
});

test("asks a guest to sign in", async () => {
  fireEvent(renderMessage(), "longPress");

  await pressButton("Report");

  expect(screen.getByText("Sign in to report or block")).toBeVisible();
});

test("lets a suspended fan block but not report", async () => {
  await signInTestUser({ suspended_until: "2099-01-01T00:00:00Z" });

  fireEvent(renderMessage(), "longPress");

  expect(screen.getByRole("button", { name: "Report" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Block" })).toBeEnabled();
});

test("has no menu for the fan's own content", async () => {
  await signInTestUser();

  fireEvent(renderMessage(buildAuthor({ id: TEST_USER_ID })), "longPress");

  expect(screen.queryByRole("button", { name: "Block" })).toBeNull();
});

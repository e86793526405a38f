import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import ModerationLayout from "@/app/moderation/_layout";
import { signInTestUser } from "@/testing/accounts";
import { buildModeratorAction } from "@/testing/builders/moderation";
import { pressButton } from "@/testing/interactions";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { createWrapper, renderComponent } from "@/testing/render";
import { ActionCard } from "../ActionCard";
import { NewsForm } from "../NewsForm";

const ROUTES = {
  index: () => null,
  "moderation/_layout": ModerationLayout,
  "moderation/news": NewsForm,
};

async function openNewsForm(role) {
  await signInTestUser({ role });
  return renderRouter(ROUTES, { initialUrl: "/moderation/news", wrapper: createWrapper() });
}

async function submitHeadline(headline) {
  fireEvent.changeText(screen.getByLabelText("Headline in Chinese"), headline);
  await pressButton("Publish");
}

async function confirmPublication() {
  const dialog = await screen.findByLabelText("Publish and alert fans?");
  fireEvent.press(within(dialog).getByRole("button", { name: "Publish" }));
}

test("shows a fan an explanation instead of a moderator's screen", async () => {
  await openNewsForm("fan");

  expect(screen.getByText("This is for moderators")).toBeVisible();
});

test("publishes news with its category and club after confirmation", async () => {
  const requests = mockRoute("post", "/moderation/news", { action_id: "action-1" });
  const app = await openNewsForm("moderator");

  await pressButton("Injury");
  await pressButton("Lions");
  await submitHeadline("先發投手休養兩週");
  await confirmPublication();

  await waitFor(() => expect(app.getPathname()).toBe("/"));
  expect(await requests[0].json()).toMatchObject({
    category: "injury",
    team_id: "ADD011",
    title_zh: "先發投手休養兩週",
  });
});

test("retries failed news with the same id", async () => {
  const failedRequests = mockRefusal("post", "/moderation/news", "service_unavailable");
  const app = await openNewsForm("moderator");
  await submitHeadline("先發投手休養兩週");
  await confirmPublication();
  await screen.findByRole("alert");
  const retriedRequests = mockRoute("post", "/moderation/news", { action_id: "action-1" });

  await confirmPublication();

  await waitFor(() => expect(app.getPathname()).toBe("/"));
  expect(await retriedRequests[0].json()).toEqual(await failedRequests[0].json());
});

test.each([{ kind: "reset_name" }, { undone_at: "2026-09-12T12:00:00Z" }])(
  "offers no Undo for an action with %j",
  (overrides) => {
    renderComponent(<ActionCard action={buildModeratorAction(overrides)} onUndo={jest.fn()} />);

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  },
);

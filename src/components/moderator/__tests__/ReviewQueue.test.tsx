import { screen } from "@testing-library/react-native";
import { SnackbarHost } from "@/components/ui/SnackbarHost";
import { signInTestUser, TEST_USER_ID } from "@/testing/accounts";
import { buildAuthor, buildReviewItem } from "@/testing/builders/moderation";
import { pressButton } from "@/testing/interactions";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { renderComponent } from "@/testing/render";
import { ReviewQueue } from "../ReviewQueue";

const DECISIONS_PATH = "/moderation/decisions";

/** Shows one item. Later requests find the queue empty. */
async function renderQueue(overrides = {}, name = "reported") {
  await signInTestUser({ role: "moderator" });
  mockRoute("get", `/moderation/${name}`, [buildReviewItem(overrides)]);
  renderComponent(
    <>
      <ReviewQueue name={name} />
      <SnackbarHost />
    </>,
  );
  await screen.findByText("府城路人");
  mockRoute("get", `/moderation/${name}`, []);
}

test("totals the reports of an automatically hidden item", async () => {
  const reasons = [
    { reason: "tickets_or_sales", count: 2 },
    { reason: "spam", count: 1 },
  ];

  await renderQueue({ reasons, state: "hidden" });

  expect(screen.getByText("3 reports · hidden for now")).toBeVisible();
});

test.each([
  ["a reported message", {}, "reported", ["Context", "Dismiss", "Hide", "Suspend 7 days"]],
  ["a held listing", { target_type: "listing" }, "held", ["Approve", "Hide", "Suspend 7 days"]],
  ["a user", { target_type: "user" }, "reported", ["Dismiss", "Reset name", "Suspend 7 days"]],
  ["removed content", { text: null }, "reported", ["Dismiss", "Suspend 7 days"]],
  [
    "own content",
    { author: buildAuthor({ id: TEST_USER_ID }) },
    "reported",
    ["Context", "Dismiss", "Hide"],
  ],
])(
  "offers the decisions that apply to %s",
  async (_description, overrides, name, expectedLabels) => {
    await renderQueue(overrides, name);

    const labels = screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual(expectedLabels);
  },
);

test("sends a decision with the revision that was shown", async () => {
  const requests = mockRoute("post", DECISIONS_PATH, { action_id: "action-1" });
  await renderQueue();

  await pressButton("Hide");

  await screen.findByText("No open reports");
  expect(await requests[0].json()).toEqual({
    target_type: "message",
    target_id: "message-1",
    revision: "revision-1",
    decision: "hide",
  });
});

test("asks before suspending", async () => {
  await renderQueue();

  await pressButton("Suspend 7 days");

  expect(screen.getByText("Suspend 府城路人?")).toBeVisible();
});

test("undoes a decision from the snackbar after its card is gone", async () => {
  mockRoute("post", DECISIONS_PATH, { action_id: "action-1" });
  mockRoute("post", "/moderation/actions/action-1/undo", null);
  await renderQueue();
  await pressButton("Dismiss");
  await screen.findByText("No open reports");

  await pressButton("Undo");

  expect(await screen.findByText("Undone")).toBeOnTheScreen();
});

test("reloads the queue when another moderator decided first", async () => {
  mockRefusal("post", DECISIONS_PATH, "review_outdated");
  await renderQueue();

  await pressButton("Hide");

  await screen.findByText("No open reports");
  expect(screen.getByText("This item has changed or was already reviewed.")).toBeOnTheScreen();
});

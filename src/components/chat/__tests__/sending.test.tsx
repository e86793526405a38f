import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildUserProfile, signInTestUser, signOutTestUser } from "@/testing/accounts";
import { fakeSocket } from "@/testing/fakeSocket";
import { pressButton } from "@/testing/interactions";
import { mockRoute } from "@/testing/mockServer";
import {
  buildOwnMessage,
  buildQuota,
  emitServerEvent,
  getComposer,
  getEmittedPayloads,
  openLounge,
  sendText,
  waitForRequests,
} from "./chatScreens";

const respondToSend = jest.fn();

function buildReceipt(payload, overrides) {
  return { data: { message: buildOwnMessage(payload, overrides), quota: buildQuota(7) } };
}

function buildRefusal(code) {
  return { error: { code, message: code, details: {} } };
}

/** Leaves the next send unanswered, and returns the function that answers it. */
function deferNextSend() {
  let resolveSend;
  respondToSend.mockReturnValueOnce(new Promise((resolve) => (resolveSend = resolve)));
  return async (acknowledgement) => {
    await act(async () => resolveSend(acknowledgement));
    await waitForRequests();
  };
}

beforeEach(async () => {
  respondToSend.mockReset().mockImplementation(buildReceipt);
  fakeSocket.emitWithAck.mockImplementation(async (event, payload) =>
    event === "message:send" ? respondToSend(payload) : { data: null },
  );
  await signInTestUser();
  await openLounge();
});

test("a message leaves the composer and shows before its acknowledgement", async () => {
  deferNextSend();

  await sendText(" Nice catch ");

  expect(screen.getByText("Nice catch")).toBeOnTheScreen();
  expect(screen.getByText("Sending…")).toBeOnTheScreen();
  expect(getComposer()).toHaveDisplayValue("");
});

test("a message that arrives as an event and as an acknowledgement shows once", async () => {
  const answerSend = deferNextSend();
  await sendText("Nice catch");
  const [payload] = getEmittedPayloads("message:send");

  await emitServerEvent("message:new", { messages: [buildOwnMessage(payload)] });
  await answerSend(buildReceipt(payload));

  expect(screen.getAllByText("Nice catch")).toHaveLength(1);
  expect(screen.queryByText("Sending…")).toBeNull();
});

test("the acknowledgement updates the remaining count", async () => {
  await sendText("Nice catch");

  expect(await screen.findByText("7 messages left today")).toBeOnTheScreen();
});

test("a retry repeats the id and leaves one message", async () => {
  respondToSend.mockRejectedValueOnce(new Error("timeout"));
  await sendText("Nice catch");

  await pressButton("Retry");
  await waitForRequests();

  const [firstPayload, secondPayload] = getEmittedPayloads("message:send");
  expect(secondPayload).toEqual(firstPayload);
  expect(screen.getAllByText("Nice catch")).toHaveLength(1);
  expect(screen.queryByText("Not sent")).toBeNull();
});

test("a message whose acknowledgement was lost is no longer marked as failed once it arrives", async () => {
  respondToSend.mockRejectedValueOnce(new Error("timeout"));
  await sendText("Nice catch");
  expect(screen.getByText("Not sent")).toBeOnTheScreen();
  const [payload] = getEmittedPayloads("message:send");

  await emitServerEvent("message:new", { messages: [buildOwnMessage(payload)] });

  expect(screen.getAllByText("Nice catch")).toHaveLength(1);
  expect(screen.queryByText("Not sent")).toBeNull();
});

test("a failed message can be deleted", async () => {
  respondToSend.mockRejectedValueOnce(new Error("timeout"));
  await sendText("Nice catch");

  await pressButton("Delete");

  expect(screen.queryByText("Nice catch")).toBeNull();
});

test("a refusal returns the text to the composer and gives the reason", async () => {
  respondToSend.mockReturnValueOnce(buildRefusal("rate_limited"));

  await sendText("Nice catch");

  expect(getComposer()).toHaveDisplayValue("Nice catch");
  expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
  expect(screen.queryByText("Nice catch")).toBeNull();
});

test("a refusal keeps both the refused text and a newer draft", async () => {
  const answerSend = deferNextSend();
  await sendText("First");
  fireEvent.changeText(getComposer(), "Second");

  await answerSend(buildRefusal("rate_limited"));

  expect(getComposer()).toHaveDisplayValue("Second");
  expect(screen.getByText("First")).toBeOnTheScreen();
});

test("a refusal for the daily limit offers the paywall", async () => {
  respondToSend.mockReturnValueOnce(buildRefusal("daily_limit_reached"));
  mockRoute("get", "/chat/quota", buildQuota(0));

  await sendText("Nice catch");

  expect(await screen.findByRole("button", { name: "Get Pro" })).toBeOnTheScreen();
});

test("a held message says that only its author sees it", async () => {
  respondToSend.mockImplementationOnce((payload) => buildReceipt(payload, { state: "held" }));

  await sendText("Flagged text");

  expect(await screen.findByText("Under review. Only you can see this.")).toBeOnTheScreen();
});

test("a send that is refused for an expired token is repeated without the fan's help", async () => {
  respondToSend.mockReturnValueOnce(buildRefusal("invalid_token"));

  await sendText("Nice catch");
  await waitForRequests();

  const [firstPayload, secondPayload] = getEmittedPayloads("message:send");
  expect(secondPayload).toEqual(firstPayload);
  expect(getComposer()).toHaveDisplayValue("");
});

test("a first message waits until the rules are accepted", async () => {
  await signInTestUser({ has_accepted_rules: false });
  mockRoute("post", "/me/accept-rules", buildUserProfile());
  await sendText("Nice catch");
  expect(respondToSend).not.toHaveBeenCalled();

  await pressButton(/agree/i);
  await screen.findByText("Nice catch");

  expect(respondToSend).toHaveBeenCalledTimes(1);
});

test("a draft does not outlive a sign-out", async () => {
  fireEvent.changeText(getComposer(), "Private draft");

  await signOutTestUser();

  expect(getComposer()).toHaveDisplayValue("");
});

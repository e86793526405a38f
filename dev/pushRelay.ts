import { create } from "zustand";
import type { AlertPayload, LiveScore, ReceivedAlert } from "@/types/alerts";
import { devClient } from "./devServer";
import { listFakeScores, receiveFakeScore } from "./fakes/liveActivity";
import { findFakeToken, receiveFakeAlert } from "./fakes/push";

const POLL_DELAY_MS = 1000;
const MAX_LISTED_ALERTS = 5;

type PushMessage =
  { score: LiveScore } | { text: { title: string; body: string }; payload: AlertPayload };

/** `alerts` is newest first. */
export const useLockScreenStore = create<{ alerts: ReceivedAlert[]; scores: LiveScore[] }>(() => ({
  alerts: [],
  scores: [],
}));

/** Passes the messages of the dev server's fake sender to the fake adapters. */
export async function runPushRelay(): Promise<void> {
  // While the server is unreachable, it keeps the messages.
  await relayMessages().catch(() => {});
  useLockScreenStore.setState({ scores: await listFakeScores() });
  setTimeout(runPushRelay, POLL_DELAY_MS);
}

async function relayMessages(): Promise<void> {
  const token = await findFakeToken();
  if (!token) return;
  const { data } = await devClient.post<PushMessage[]>(`/push/tokens/${token}/take-messages`);
  for (const message of data) {
    if ("score" in message) await receiveFakeScore(message.score);
    else relayAlert({ ...message.payload, ...message.text });
  }
}

function relayAlert(alert: ReceivedAlert): void {
  useLockScreenStore.setState(({ alerts }) => ({
    alerts: [alert, ...alerts].slice(0, MAX_LISTED_ALERTS),
  }));
  receiveFakeAlert(alert);
}

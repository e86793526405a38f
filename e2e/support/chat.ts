import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { io } from "socket.io-client";
import type { SignInResult } from "@/types/account";
import { API_URL } from "./addresses";

/** Sends messages over a socket of its own, without a phone. */
export async function sendAsUser(user: SignInResult, texts: string[], roomId = "lounge") {
  const auth = { token: user.access_token };
  const socket = io(API_URL, { transports: ["websocket"], auth, forceNew: true });
  try {
    for (const text of texts) {
      const payload = { id: randomUUID(), room_id: roomId, text };
      const { error } = await socket.emitWithAck("message:send", payload);
      if (error) throw new Error(`message:send was refused with code=${error.code}`);
    }
  } finally {
    socket.disconnect();
  }
}

/** Answers the phone's first `message:send` with the error `code`, and forwards all else. */
export async function refuseFirstSend(page: Page, code: string) {
  const acknowledgement = JSON.stringify([{ error: { code, message: code, details: {} } }]);
  let hasRefused = false;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => {
      // A Socket.IO event is `42<id>[…]`, and its acknowledgement is `43<id>[…]`.
      const packetId = /^42(\d+)\["message:send"/.exec(String(frame))?.[1];
      if (hasRefused || packetId === undefined) return server.send(frame);
      hasRefused = true;
      socket.send(`43${packetId}${acknowledgement}`);
    });
  });
}

export function buildTexts(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

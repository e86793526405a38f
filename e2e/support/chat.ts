import { randomUUID } from "node:crypto";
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

export function buildTexts(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

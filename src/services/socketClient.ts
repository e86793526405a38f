import { io, type Socket } from "socket.io-client";
import type { ErrorResponse } from "@/types/api";
import type { ClientEvents, ServerEvents } from "@/types/socketEvents";
import { apiClient } from "./apiClient";
import { ApiError, hasErrorCode } from "./apiError";
import { getAccessToken, invalidateAccessToken } from "./authSession";
import { REQUEST_TIMEOUT_MS } from "./httpClient";

const MAX_RECONNECT_DELAY_MS = 15_000;
const REFUSED_RECONNECT_DELAY_MS = 2_000;

type Acknowledgement<Result> = { data: Result } | { error: ErrorResponse };

let sharedSocket: Socket | undefined;
let connectionToken = "";

function getSocket(): Socket {
  sharedSocket ??= io(apiClient.defaults.baseURL, {
    transports: ["websocket"],
    autoConnect: false,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  return sharedSocket;
}

/** Keeps the socket connected, with backoff, until the returned function is called. */
export function connectSocket(): () => void {
  const socket = getSocket();
  let isStopped = false;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a transport failure itself, but not a connection that the server refused.
  function handleConnectError() {
    if (socket.active) return;
    invalidateAccessToken(connectionToken);
    reconnectTimer = setTimeout(() => socket.connect(), REFUSED_RECONNECT_DELAY_MS);
  }

  socket.auth = async (sendCredentials) => {
    const { engine } = socket.io;
    // An empty token is refused, which schedules the next attempt.
    const token = await getAccessToken().catch(() => "");
    // A late token must not reach a newer transport: it could be the next user's, and the server's
    // refusal of a second handshake would leave the socket closed but marked as connected.
    if (isStopped || engine !== socket.io.engine) return;
    connectionToken = token;
    sendCredentials({ token });
  };
  socket.on("connect_error", handleConnectError).connect();

  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    // Events that await a connection must not be sent with the next user's token.
    socket.sendBuffer = [];
    socket.off("connect_error", handleConnectError).disconnect();
  };
}

export function isSocketConnected(): boolean {
  return getSocket().connected;
}

export function subscribeToSocketConnection(listener: () => void): () => void {
  const socket = getSocket().on("connect", listener).on("disconnect", listener);
  return () => void socket.off("connect", listener).off("disconnect", listener);
}

export function subscribeToSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: ServerEvents[Event]) => void,
): () => void {
  const socket = getSocket().on<string>(event, listener);
  return () => void socket.off<string>(event, listener);
}

/** Emits an event and returns its acknowledged result. Rejects with `ApiError`. */
export async function emitSocketEvent<Event extends keyof ClientEvents>(
  event: Event,
  payload: ClientEvents[Event]["payload"],
): Promise<ClientEvents[Event]["result"]> {
  try {
    return await emitOnce(event, payload);
  } catch (error) {
    if (!hasErrorCode(error, "invalid_token")) throw error;
    // The connection has outlived its token. Socket.IO buffers the event until the new one is open.
    invalidateAccessToken(connectionToken);
    getSocket().disconnect().connect();
    return emitOnce(event, payload);
  }
}

async function emitOnce<Result>(event: string, payload: unknown): Promise<Result> {
  const acknowledgement: Acknowledgement<Result> = await getSocket()
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck<string>(event, payload)
    .catch(() => {
      throw new ApiError("network_error", `event=${event} was not acknowledged`);
    });
  if ("data" in acknowledgement) return acknowledgement.data;

  const { code, message, details } = acknowledgement.error;
  throw new ApiError(code, message, details);
}

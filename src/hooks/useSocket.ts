import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import {
  connectSocket,
  isSocketConnected,
  subscribeToSocketConnection,
  subscribeToSocketEvent,
} from "@/services/socketClient";
import type { ServerEvents } from "@/types/socketEvents";
import { useCurrentUserId } from "./useCurrentUser";
import { useIsForeground } from "./useIsForeground";
import { useIsOnline } from "./useIsOnline";

/** Holds the app's one socket open while the app is online and in the foreground. */
export function useSocketConnection(): void {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  // A connection keeps the identity of its token, so another user needs a new one.
  const userId = useCurrentUserId();
  useEffect(() => {
    if (isOnline && isForeground) return connectSocket();
  }, [isOnline, isForeground, userId]);
}

export function useIsSocketConnected(): boolean {
  return useSyncExternalStore(subscribeToSocketConnection, isSocketConnected);
}

export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: ServerEvents[Event]) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => subscribeToSocketEvent(event, (payload) => handleEvent(payload)), [event]);
}

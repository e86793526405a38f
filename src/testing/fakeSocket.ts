import { EventEmitter } from "node:events";

/** Replaces socket.io-client's socket. `act(() => fakeSocket.emit(event, payload))` is a server event. */
class FakeSocket extends EventEmitter {
  connected = false;
  /** Receives the app's events and returns their acknowledgements. */
  emitWithAck = jest.fn();

  connect() {
    this.connected = true;
    this.emit("connect");
    return this;
  }

  disconnect() {
    this.connected = false;
    this.emit("disconnect");
    return this;
  }

  timeout() {
    return this;
  }
}

export const fakeSocket = new FakeSocket().setMaxListeners(0);

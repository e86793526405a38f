import { connectSocket } from "@/services/socketClient";
import { fakeSocket } from "@/testing/fakeSocket";

/** Does what Socket.IO does for each new transport. */
function openTransport(sendCredentials) {
  fakeSocket.io = { engine: {} };
  return fakeSocket.auth(sendCredentials);
}

test("credentials are sent once when the transport reopens during a token request", async () => {
  const sendCredentials = jest.fn();
  const disconnectSocket = connectSocket();

  await Promise.all([openTransport(sendCredentials), openTransport(sendCredentials)]);
  disconnectSocket();

  expect(sendCredentials.mock.calls).toEqual([[{ token: "guest-token" }]]);
});

test("a token that arrives after the disconnection is not sent", async () => {
  const sendCredentials = jest.fn();
  const disconnectSocket = connectSocket();
  const authentication = openTransport(sendCredentials);

  disconnectSocket();
  await authentication;

  expect(sendCredentials).not.toHaveBeenCalled();
});

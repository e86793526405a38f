import { http, HttpResponse } from "msw";
import { setupServer } from "msw/node";

export const API_URL = "http://localhost";

/** Routes that a test does not mock fail as if the server were unreachable. */
export const mockServer = setupServer(
  http.post(`${API_URL}/auth/guest`, () => HttpResponse.json({ access_token: "guest-token" })),
  http.all("*", () => HttpResponse.error()),
);

type Method = "get" | "post" | "put" | "patch" | "delete";

/** Answers a route with `body`, and returns the list that collects its requests. */
export function mockRoute(method: Method, path: string, body: unknown, init?: ResponseInit) {
  const requests: Request[] = [];
  mockServer.use(
    http[method](`${API_URL}${path}`, ({ request }) => {
      requests.push(request.clone());
      return HttpResponse.json(body, init);
    }),
  );
  return requests;
}

export function mockRefusal(
  method: Method,
  path: string,
  code: string,
  details = {},
  status = 400,
) {
  return mockRoute(method, path, { code, message: code, details }, { status });
}

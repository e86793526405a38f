import { http, HttpResponse } from "msw";
import { apiClient } from "@/services/apiClient";
import { API_URL, mockRefusal, mockServer } from "@/testing/mockServer";

test("a refusal keeps the server's code and details", async () => {
  mockRefusal("get", "/example", "rate_limited", { retry_after_seconds: 5 }, 429);

  await expect(apiClient.get("/example")).rejects.toMatchObject({
    code: "rate_limited",
    details: { retry_after_seconds: 5 },
  });
});

test("a request without a response is a network error", async () => {
  mockServer.use(http.get(`${API_URL}/example`, () => HttpResponse.error()));

  await expect(apiClient.get("/example")).rejects.toMatchObject({ code: "network_error" });
});

test.each([
  [502, "service_unavailable"],
  [413, "payload_too_large"],
])("status %i with a plain text body is %s", async (status, code) => {
  mockServer.use(http.get(`${API_URL}/example`, () => HttpResponse.text("Error", { status })));

  await expect(apiClient.get("/example")).rejects.toMatchObject({ code });
});

import { request } from "@playwright/test";
import { APP_URL } from "./addresses";

/** Requests the bundle once, so that no test's timeout includes the first build. */
export default async function buildBundle() {
  const context = await request.newContext({
    baseURL: APP_URL,
    timeout: 0,
    failOnStatusCode: true,
  });
  const html = await (await context.get("/")).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await context.get(bundlePath.replaceAll("&amp;", "&"));
  await context.dispose();
}

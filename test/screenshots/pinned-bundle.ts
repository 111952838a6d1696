import { once } from "node:events";
import { createServer } from "node:http";

import type { BrowserContext } from "@playwright/test";

import { fetchBundle } from "../support/browser/build-bundle";

/** Serves one copy of the bundle until `context` closes, so Metro does not build it for each page. */
export async function pinBundle(context: BrowserContext): Promise<void> {
  const { url, content } = await fetchBundle();
  const server = createServer((_request, response) => {
    response.setHeader("Content-Type", "application/javascript; charset=UTF-8").end(content);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  context.on("close", () => server.close());

  const address = server.address();
  if (address === null || typeof address === "string") {
    throw new Error(`Expected a TCP address, but server.address() is ${address}`);
  }
  await context.route(
    ({ pathname }) => pathname === url.pathname,
    (route) => route.continue({ url: `http://127.0.0.1:${address.port}/` }),
  );
}

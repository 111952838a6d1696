import { PREVIEW_URL } from "./options";

export async function fetchBundle(): Promise<{ url: URL; content: Buffer }> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error(`The page at ${PREVIEW_URL} names no bundle`);

  const url = new URL(bundlePath, PREVIEW_URL);
  const response = await fetch(url);
  const content = Buffer.from(await response.arrayBuffer());
  if (!response.ok) {
    throw new Error(`Metro cannot build the bundle: ${content.toString("utf8", 0, 2000)}`);
  }
  return { url, content };
}

/** Requests the bundle once, so that no test's timeout includes Metro's first build. */
export default async function buildBundle(): Promise<void> {
  await fetchBundle();
}

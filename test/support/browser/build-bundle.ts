import { PREVIEW_URL } from "./options";

/** Requests the bundle once, so that no test's timeout includes Metro's first build. */
export default async function buildBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error(`The page at ${PREVIEW_URL} names no bundle`);

  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro cannot build the bundle: ${body.slice(0, 2000)}`);
}

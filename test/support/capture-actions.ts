import { fireEvent, screen } from "@testing-library/react-native";

import { MACHINE_ID } from "./builders";
import { flushUpdates, renderApp, type RenderedApp, type WindowSize } from "./render-app";
import type { TestStore } from "./test-store";

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
  await flushUpdates();
}

export async function typeDigits(digits: string): Promise<void> {
  for (const digit of digits) {
    fireEvent.press(screen.getByLabelText(digit));
    await flushUpdates();
  }
}

export async function renderDashboard(
  { services }: TestStore,
  size: WindowSize = "tablet",
): Promise<RenderedApp> {
  const app = await renderApp({ services, size, url: `/machines/${MACHINE_ID}` });
  await flushUpdates();
  return app;
}

/** Presses the dashboard row of `range`, such as "06:00–07:00". */
export async function openInterval(range: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${range}, `)));
  await screen.findByLabelText("Change interval");
}

export async function renderCapture(
  testStore: TestStore,
  range: string,
  size: WindowSize = "tablet",
): Promise<RenderedApp> {
  const app = await renderDashboard(testStore, size);
  await openInterval(range);
  return app;
}

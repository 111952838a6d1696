import { Buffer } from "node:buffer";

import { act, screen } from "@testing-library/react-native";
import { type Href, router } from "expo-router";

import { getCaptureHref } from "@/features/capture/capture-href";

import { fillBreakdownForm, NEW_BREAKDOWN_URL, pressButton } from "../support/breakdown-steps";
import { flushUpdates, renderApp } from "../support/render-app";
import { getInterval, startStoreWithMachine } from "../support/test-store";

const NETWORK_API_NAMES = ["fetch", "XMLHttpRequest", "WebSocket"];

const originalDescriptors = Object.getOwnPropertyDescriptors(globalThis);

/** Replaces each network API with one that throws. Returns the list that records every call. */
function disableNetwork(): string[] {
  const calledApiNames: string[] = [];
  for (const name of NETWORK_API_NAMES) {
    function rejectCall(): never {
      calledApiNames.push(name);
      throw new Error(`${name} was called without a network`);
    }
    Object.defineProperty(globalThis, name, { value: rejectCall, configurable: true });
  }
  return calledApiNames;
}

async function pushRoute(href: Href): Promise<void> {
  act(() => router.push(href));
  await flushUpdates();
}

afterEach(() => {
  for (const name of NETWORK_API_NAMES) {
    Object.defineProperty(globalThis, name, originalDescriptors[name] ?? { value: undefined });
  }
});

test("check 11: capture, breakdown, evaluation and export work without a network", async () => {
  const calledApiNames = disableNetwork();
  const { store, services } = await startStoreWithMachine();
  const interval = await getInterval(store, "2027-01-12 06:00");
  await renderApp({ services, size: "tablet" });

  await pushRoute(getCaptureHref(interval));
  await pressButton("7");
  await pressButton("2");
  await pressButton("Save");

  await pushRoute(NEW_BREAKDOWN_URL);
  await fillBreakdownForm("06:30", "20");
  await pressButton("Save");

  await pushRoute("/machines/press-1/evaluation");
  expect(await screen.findByLabelText(/^Availability, 66\.7%/)).toBeOnTheScreen();

  await pushRoute("/settings/export");
  await pressButton("Create files");
  await pressButton("Share Intervals");

  const csv = Buffer.from(services.fileExchange.sharedFiles[0]?.bytes ?? []).toString("utf8");
  expect(csv).toContain('"Captured",,30,72,0,60,20,40,36,36,4,66.7,90,100,60,');
  expect(calledApiNames).toEqual([]);
});

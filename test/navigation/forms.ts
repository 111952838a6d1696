import { act, fireEvent, screen } from "@testing-library/react-native";
import { type Href, router } from "expo-router";

import { getCaptureHref } from "@/features/capture/capture-href";

import { fillBreakdownForm, typeText } from "../support/breakdown-steps";
import { typeDigits } from "../support/capture-actions";
import { flushUpdates, renderApp, type RenderedApp } from "../support/render-app";
import { getInterval, startStoreWithMachine, type TestStore } from "../support/test-store";

export const DASHBOARD_URL = "/machines/press-1";

export interface FormCase {
  readonly name: string;
  readonly getHref: (testStore: TestStore) => Href | Promise<Href>;
  readonly fillForm: () => Promise<void>;
  readonly savedMessage: string | RegExp;
  /** The route after a save, for a form that was opened from the dashboard. */
  readonly expectedPathname: string;
}

export const FORM_CASES: readonly FormCase[] = [
  {
    name: "capture",
    getHref: async ({ store }) => getCaptureHref(await getInterval(store, "2027-01-12 06:00")),
    fillForm: () => typeDigits("90"),
    savedMessage: /^06:00–07:00 saved/,
    expectedPathname: DASHBOARD_URL,
  },
  {
    name: "breakdown",
    getHref: () => "/machines/press-1/breakdowns/new",
    fillForm: () => fillBreakdownForm("06:30", "20"),
    savedMessage: "Breakdown saved",
    expectedPathname: "/machines/press-1/breakdowns",
  },
  {
    name: "action",
    getHref: () => "/actions/new?machineId=press-1&reasonId=jam",
    fillForm: () => typeText("Title", "Fit a guide rail"),
    savedMessage: "Action saved",
    expectedPathname: DASHBOARD_URL,
  },
  {
    name: "machine",
    getHref: () => "/machines/new",
    async fillForm() {
      await typeText("Name", "Lathe");
      await typeText("Ideal cycle time", "20");
    },
    savedMessage: "Lathe added",
    expectedPathname: "/",
  },
];

/** Opens the form over the dashboard, so that one navigation too many changes the route. */
export async function openFilledForm({ getHref, fillForm }: FormCase): Promise<RenderedApp> {
  const testStore = await startStoreWithMachine({ now: "2027-01-12T07:05:00+01:00" });
  const href = await getHref(testStore);
  const app = await renderApp({ services: testStore.services, url: DASHBOARD_URL, size: "tablet" });
  act(() => router.push(href));
  await flushUpdates();
  await fillForm();
  return app;
}

/** Presses the same element twice, as two taps do that arrive before the screen has changed. */
export async function doubleTapButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole("button", { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
}

import { fireEvent, screen } from "@testing-library/react-native";

import { saveBreakdown } from "@/store/breakdown-commands";
import { createMachine } from "@/store/machine-commands";

import {
  BREAKDOWN_LOG_URL,
  getLossMinByStart,
  pressButton,
  readStoredDay,
  typeText,
} from "../../support/breakdown-steps";
import { buildBreakdownInput, buildMachineSetup } from "../../support/builders";
import type { FakeServices } from "../../support/fake-services";
import { flushUpdates, renderApp } from "../../support/render-app";
import { startStoreWithMachine, unwrapResult } from "../../support/test-store";

/** A jam at 06:30 with one photo, and a changeover at 09:00. */
async function createServicesWithBreakdowns(): Promise<FakeServices> {
  const { services, store } = await startStoreWithMachine();
  const jam = buildBreakdownInput({
    comment: "Guide is bent",
    photos: [{ kind: "new", uri: "file:///picker/guide.jpg" }],
  });
  const changeover = buildBreakdownInput({
    id: "breakdown-2",
    reasonId: "changeover",
    startMs: Date.parse("2027-01-12T09:00:00+01:00"),
    comment: "Clamp was missing",
  });
  unwrapResult(await saveBreakdown(store, jam, { isNew: true }));
  unwrapResult(await saveBreakdown(store, changeover, { isNew: true }));
  return services;
}

test("the log without breakdowns shows its empty state", async () => {
  const { services } = await startStoreWithMachine();

  await renderApp({ services, url: "/breakdowns" });

  expect(await screen.findByText("No breakdowns yet")).toBeOnTheScreen();
});

test("the search narrows the log", async () => {
  await renderApp({ services: await createServicesWithBreakdowns(), url: "/breakdowns" });

  await typeText("Search breakdowns", "CLAMP");

  expect(screen.getByText("Clamp was missing")).toBeOnTheScreen();
  expect(screen.queryByText("Guide is bent")).toBeNull();
});

test("the filter sheet narrows the log to one reason", async () => {
  await renderApp({ services: await createServicesWithBreakdowns(), url: "/breakdowns" });
  await pressButton("Filter");
  fireEvent(screen.getByLabelText("Loss reason"), "valueChange", "Material jam");

  await pressButton("Show breakdowns");

  expect(screen.getByText("Guide is bent")).toBeOnTheScreen();
  expect(screen.queryByText("Clamp was missing")).toBeNull();
});

test("a filter from the link can be removed with its chip", async () => {
  const services = await createServicesWithBreakdowns();
  await renderApp({ services, url: `${BREAKDOWN_LOG_URL}?reasonId=jam` });

  await pressButton("Remove filter Material jam");

  expect(screen.getByText("Clamp was missing")).toBeOnTheScreen();
});

test("a failed read can be tried again", async () => {
  const services = await createServicesWithBreakdowns();
  services.io.failWhen(({ keys }) => keys.some((key) => key.startsWith("breakdownLog:")));
  await renderApp({ services, url: BREAKDOWN_LOG_URL });
  services.io.clearFailures();

  await pressButton("Try again");

  expect(screen.getByText("Guide is bent")).toBeOnTheScreen();
});

test("New breakdown on the tab asks for the machine", async () => {
  const { services, store } = await startStoreWithMachine();
  unwrapResult(await createMachine(store, buildMachineSetup({ id: "lathe", name: "Lathe" })));
  const app = await renderApp({ services, url: "/breakdowns" });
  await pressButton("New breakdown");

  fireEvent.press(screen.getByRole("radio", { name: "Lathe" }));
  await flushUpdates();

  expect(app.getPathname()).toBe("/machines/lathe/breakdowns/new");
});

test("on a tablet, a pressed entry opens beside the list", async () => {
  const services = await createServicesWithBreakdowns();
  const app = await renderApp({ services, url: "/breakdowns", size: "tablet" });

  await pressButton(/Guide is bent/);

  expect(screen.getByRole("heading", { name: "Material jam" })).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/breakdowns");
});

test("a photo of the detail opens in the viewer", async () => {
  const services = await createServicesWithBreakdowns();
  await renderApp({ services, url: `${BREAKDOWN_LOG_URL}/breakdown-1` });

  await pressButton("Photo 1");

  expect(screen.getByTestId("photo-viewer")).toHaveProp("uris", [
    expect.stringMatching(/^file:\/\/\/document\/taktlog-a\/photos\/press-1\//),
  ]);
});

test("an edit shows in the log after going back", async () => {
  await renderApp({ services: await createServicesWithBreakdowns(), url: BREAKDOWN_LOG_URL });
  await pressButton(/Guide is bent/);
  await pressButton("Edit");
  await typeText("Duration", "45");
  await pressButton("Save");

  await pressButton("Back");

  expect(screen.getByRole("button", { name: /^Material jam, 45 min/ })).toBeOnTheScreen();
});

test("a confirmed delete removes the breakdown's minutes and photos", async () => {
  const services = await createServicesWithBreakdowns();
  await renderApp({ services, url: BREAKDOWN_LOG_URL });
  await pressButton(/Guide is bent/);
  await pressButton("Delete");

  await pressButton("Delete");

  expect(getLossMinByStart(await readStoredDay(services))).toEqual({ "09:00": 20 });
  expect(services.documentFiles.contents.size).toBe(0);
});

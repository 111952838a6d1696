import { fireEvent, screen } from "@testing-library/react-native";

import type { FakeServices } from "../../support/fake-services";
import { confirmDateTime, flushUpdates, renderApp } from "../../support/render-app";
import { captureInterval, moveClock, startStoreWithMachine } from "../../support/test-store";

const EXPORT_URL = "/settings/export";

/** The days from 12 to 31 January have records, which is two chunks. */
async function createServicesWithHistory(): Promise<FakeServices> {
  const testStore = await startStoreWithMachine();
  await captureInterval(testStore.store, "2027-01-12 06:00");
  await moveClock(testStore, "2027-01-31T11:00:00+01:00");
  return testStore.services;
}

async function openExport(services?: FakeServices): Promise<FakeServices> {
  const options = { url: EXPORT_URL, size: "tablet" } as const;
  const app = await renderApp({
    ...options,
    services: services ?? (await createServicesWithHistory()),
  });
  return app.services;
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await flushUpdates(50);
}

test("without a machine the screen says what to do first", async () => {
  await renderApp({ url: EXPORT_URL });

  expect(screen.getByText("Nothing to export yet")).toBeOnTheScreen();
});

test("Share hands one file of the chosen period to the share sheet", async () => {
  const services = await openExport();
  fireEvent.press(screen.getByRole("checkbox", { name: "This week" }));
  await pressButton("Create files");

  await pressButton("Share Intervals");

  expect(services.fileExchange.sharedFiles).toMatchObject([
    {
      uri: "file:///cache/exports/taktlog_intervals_all-machines_2027-01-25_2027-01-31.csv",
      mimeType: "text/csv",
    },
  ]);
});

test("a period without data says so and offers nothing to share", async () => {
  await openExport();
  fireEvent.press(screen.getByRole("checkbox", { name: "Last month" }));

  await pressButton("Create files");

  expect(screen.getByText(/There is no data in this period/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Share/ })).toBeNull();
});

test("changing the selection withdraws the files of the earlier one", async () => {
  await openExport();
  await pressButton("Create files");

  fireEvent.press(screen.getByRole("checkbox", { name: "Today" }));

  expect(screen.queryByRole("button", { name: /^Share/ })).toBeNull();
});

test("a reversed period gets a message and cannot be exported", async () => {
  await openExport();

  await pressButton(/^Last day/);
  await confirmDateTime("2026-12-24T12:00:00+01:00");

  expect(screen.getByText("The last day cannot be before the first.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Create files" })).toBeDisabled();
});

test("Cancel ends a running export and leaves no file", async () => {
  const services = await openExport();
  fireEvent.press(screen.getByRole("button", { name: "Create files" }));
  expect(screen.getByRole("progressbar", { name: "Creating the files" })).toBeOnTheScreen();

  await pressButton("Cancel");

  expect(screen.getByRole("button", { name: "Create files" })).toBeEnabled();
  expect([...services.cacheFiles.contents.keys()]).toEqual([]);
});

test("a failed write is reported with a way to try again", async () => {
  const services = await openExport();
  services.io.failWrites();

  await pressButton("Create files");

  expect(screen.getByRole("alert")).toHaveTextContent(/No files were created/);
  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("an unreadable day is named in the result", async () => {
  const services = await createServicesWithHistory();
  services.openStorage("taktlog-a").values.set("day:press-1:2027-01-13", "{");
  await openExport(services);

  await pressButton("Create files");

  expect(screen.getByText("Press 1, 13 Jan 2027")).toBeOnTheScreen();
});

test("a share sheet that does not open is reported", async () => {
  const services = await openExport();
  jest.spyOn(services.fileExchange, "shareFile").mockRejectedValue(new Error("No activity"));
  await pressButton("Create files");

  await pressButton("Share Intervals");

  expect(screen.getByRole("alert")).toHaveTextContent(/could not be shared/);
});

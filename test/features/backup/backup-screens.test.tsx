import { fireEvent, screen } from "@testing-library/react-native";

import { savePin } from "@/store/pin-commands";

import {
  createBackupBytes,
  JANUARY_PATH,
  replaceInEntry,
  startStoreWithPlant,
} from "../../support/backup";
import { createFakeServices, type FakeServices } from "../../support/fake-services";
import { flushUpdates, renderApp } from "../../support/render-app";
import { startStoreWithMachine } from "../../support/test-store";

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
  await flushUpdates();
}

async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) await pressButton(digit);
  await flushUpdates(1000);
}

async function offerBackup(services: FakeServices): Promise<Uint8Array> {
  const bytes = await createBackupBytes(await startStoreWithPlant());
  services.fileExchange.fileToPick = { name: "renamed.bin", bytes };
  return bytes;
}

async function createFailedStart(key: string, text: string, pin?: string): Promise<FakeServices> {
  const { store, services } = await startStoreWithPlant();
  if (pin !== undefined) await savePin(store, pin);
  services.openStorage("taktlog-a").values.set(key, text);
  return services;
}

describe("backup", () => {
  test("the reminder leads to a backup, which is shared as one zip", async () => {
    const { services } = await startStoreWithPlant();
    await renderApp({ services });

    await pressButton("Back up");
    await pressButton("Create backup");

    expect(services.fileExchange.sharedFiles).toMatchObject([{ mimeType: "application/zip" }]);
    expect(screen.getByText("taktlog-backup-2027-01-12-1120.zip")).toBeOnTheScreen();
  });

  test("a skipped record is named", async () => {
    const { services } = await startStoreWithPlant();
    services.openStorage("taktlog-a").values.set("day:press-1:2026-12-31", "{");
    await renderApp({ services, url: "/settings/backup" });

    await pressButton("Create backup");

    expect(screen.getByText("1 damaged record is not in this backup")).toBeOnTheScreen();
    expect(screen.getByText("Press 1, 31 Dec 2026")).toBeOnTheScreen();
  });

  test("Cancel ends a running backup and shares nothing", async () => {
    const { services } = await startStoreWithPlant();
    await renderApp({ services, url: "/settings/backup" });
    let resumeBackup = (): void => undefined;
    const removal = new Promise<void>((resolve) => (resumeBackup = resolve));
    jest.spyOn(services.cacheFiles, "removeDirectory").mockReturnValueOnce(removal);

    await pressButton("Create backup");
    await pressButton("Cancel");
    resumeBackup();
    await flushUpdates();

    expect(screen.queryByText("Creating the backup")).toBeNull();
    expect(services.fileExchange.sharedFiles).toEqual([]);
  });

  test("beyond the size limit, a backup without the older photos is offered", async () => {
    const { services } = await startStoreWithPlant();
    const photo = { name: "photo.jpg", isDirectory: false, sizeBytes: 2_500_000_000 };
    jest.spyOn(services.documentFiles, "listDirectory").mockResolvedValue([photo]);
    jest.spyOn(services.documentFiles, "getSize").mockResolvedValue(photo.sizeBytes);
    await renderApp({ services, url: "/settings/backup" });

    await pressButton("Create backup");
    await pressButton("Leave out older photos");

    expect(screen.getByText(/^Photos from before 31 Dec 2026/)).toBeOnTheScreen();
  });
});

describe("restore", () => {
  test("a new device restores from its first screen and lands on the machine list", async () => {
    const services = createFakeServices();
    await offerBackup(services);
    const app = await renderApp({ services });

    await pressButton(/Restore/);
    await pressButton("Choose file");
    await pressButton("Restore");

    expect(await screen.findByText("Backup restored")).toBeOnTheScreen();
    expect(screen.getByText("Press 1")).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/");
  });

  test("the contents are shown and nothing is replaced without a confirmation", async () => {
    const { services } = await startStoreWithMachine({ id: "lathe-4" });
    await offerBackup(services);
    await renderApp({ services, url: "/settings/restore" });

    await pressButton("Choose file");
    await pressButton("Restore");
    await pressButton("Cancel");

    expect(screen.getByText("Press 1, Saw 2")).toBeOnTheScreen();
    expect(services.openStorage("taktlog-a").values.get("machines")).toContain("lathe-4");
  });

  test("an invalid record is named and the screen stays open", async () => {
    const services = createFakeServices();
    const bytes = replaceInEntry(await offerBackup(services), JANUARY_PATH, "{", "{{");
    services.fileExchange.fileToPick = { name: "backup.zip", bytes };
    await renderApp({ services, url: "/settings/restore" });

    await pressButton("Choose file");
    await pressButton("Restore");

    expect(screen.getByText(/2027-01\.jsonl” in this backup holds an invalid/)).toBeOnTheScreen();
  });

  test("a deep link behind the PIN lands on the machine list after the restore", async () => {
    const { store, services } = await startStoreWithMachine({ id: "lathe-4" });
    await savePin(store, "1234");
    await offerBackup(services);
    const app = await renderApp({ services, url: "/settings/restore" });

    await enterPin("1234");
    await pressButton("Choose file");
    await pressButton("Restore");
    await pressButton("Replace");

    expect(await screen.findByText("Press 1")).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/");
  });
});

describe("delete all data", () => {
  test("a backup is offered on the same screen", async () => {
    const { services } = await startStoreWithPlant();
    await renderApp({ services, url: "/settings/delete-all" });

    await pressButton("Back up first");

    expect(services.fileExchange.sharedFiles).toHaveLength(1);
  });

  test("from Settings, a confirmed deletion lands on the fresh-install screen", async () => {
    const { services } = await startStoreWithPlant();
    const app = await renderApp({ services, url: "/settings" });

    await pressButton(/^Delete all data/);
    await pressButton("Delete all data");
    await pressButton("Delete everything");

    expect(await screen.findByText("All data deleted")).toBeOnTheScreen();
    expect(screen.getByText("Add your first machine")).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/");
  });
});

describe("after a failed start", () => {
  test("the rest is backed up without the PIN", async () => {
    const services = await createFailedStart("machines", "{", "1234");
    await renderApp({ services });

    await pressButton(/^Back up the rest/);
    await pressButton("Create backup");

    expect(services.fileExchange.sharedFiles).toHaveLength(1);
  });

  test("starting afresh lands on the fresh-install screen", async () => {
    await renderApp({ services: await createFailedStart("lossReasons", "{") });

    await pressButton(/^Start afresh/);
    await pressButton("Delete all data");
    await pressButton("Delete everything");

    expect(await screen.findByText("Add your first machine")).toBeOnTheScreen();
  });

  test("data from a newer version cannot be deleted, not even through a deep link", async () => {
    const services = await createFailedStart("schemaVersion", "2");

    await renderApp({ services, url: "/settings/delete-all" });

    expect(screen.getByText("Taktlog cannot open its data")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Start afresh|Delete all/ })).toBeNull();
  });

  test("restoring over data from a newer version needs the PIN", async () => {
    await renderApp({ services: await createFailedStart("schemaVersion", "2", "1234") });

    await pressButton(/^Restore a backup/);
    await enterPin("1234");

    expect(screen.getByRole("button", { name: "Choose file" })).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from "@testing-library/react-native";

import { updateSettings } from "@/store/settings-commands";

import { createFakeServices } from "../../support/fake-services";
import { flushUpdates, renderApp } from "../../support/render-app";
import { startStoreWithMachine, startTestStore } from "../../support/test-store";

async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

test("choosing Deutsch translates the screen at once", async () => {
  await renderApp({ url: "/settings" });

  await pressControl("radio", "Deutsch");

  expect(screen.getByText("Sprache")).toBeOnTheScreen();
});

test("the device language is selected until one is chosen", async () => {
  const services = createFakeServices();
  services.device.languageCode = "de";

  await renderApp({ services, url: "/settings" });

  expect(screen.getByRole("radio", { name: "Deutsch" })).toBeChecked();
});

test("choosing Dark also sets the native colour scheme", async () => {
  const { services } = await renderApp({ url: "/settings" });

  await pressControl("radio", "Dark");

  expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
  expect(services.device.colorScheme).toBe("dark");
});

test("a stored keep-awake setting applies at start, on any screen", async () => {
  const { store, services } = await startTestStore();
  await updateSettings(store, { keepAwake: true });

  await renderApp({ services, url: "/" });

  expect(services.device.isKeptAwake).toBe(true);
});

test("switching keep-awake off releases the screen", async () => {
  const { store, services } = await startTestStore();
  await updateSettings(store, { keepAwake: true });
  await renderApp({ services, url: "/settings" });

  await pressControl("switch", "Keep the screen on");

  expect(services.device.isKeptAwake).toBe(false);
});

test("a setting that cannot be stored is reported and stays unchanged", async () => {
  const { services } = await renderApp({ url: "/settings" });
  services.io.failWrites();

  await pressControl("radio", "Dark");

  expect(screen.getByRole("alert")).toHaveTextContent(/nothing was changed/);
  expect(screen.getByRole("radio", { name: "System" })).toBeChecked();
});

test("the screen shows the version", async () => {
  await renderApp({ url: "/settings" });

  expect(screen.getByText("Version 1.0.0")).toBeOnTheScreen();
});

test("the storage use includes the photos", async () => {
  const { services } = await startStoreWithMachine();
  services.documentFiles.contents.set("taktlog-a/photos/press-1/a.jpg", new Uint8Array(2_500_000));

  await renderApp({ services, url: "/settings" });

  expect(await screen.findByText("About 2.5 MB")).toBeOnTheScreen();
});

test("a failed storage measurement can be repeated", async () => {
  const services = createFakeServices();
  services.io.failWhen(({ operation }) => operation === "listDirectory");
  await renderApp({ services, url: "/settings" });
  services.io.clearFailures();

  await pressControl("button", "Try again");

  expect(await screen.findByText("Photos (0)")).toBeOnTheScreen();
});

test("the OEE guide works its example out to 70.0%", async () => {
  await renderApp({ url: "/settings" });

  await pressControl("button", /^What is OEE/);

  expect(screen.getByText("70.0%")).toBeOnTheScreen();
});

test.each([
  ["Calendar", "/calendar"],
  ["Archive", "/archive"],
  ["CSV export", "/settings/export"],
  ["Restore a backup", "/settings/restore"],
  ["Delete all data", "/settings/delete-all"],
])("the row %s opens %s", async (title, expected) => {
  const app = await renderApp({ url: "/settings" });

  await pressControl("button", new RegExp(`^${title},`));

  expect(app.getPathname()).toBe(expected);
});

import { fireEvent, screen } from "@testing-library/react-native";

import { savePin, verifyPin } from "@/store/pin-commands";

import { enterPin } from "../../support/enter-pin";
import { flushUpdates, renderApp } from "../../support/render-app";
import { startTestStore, type TestStore, unwrapResult } from "../../support/test-store";

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await flushUpdates();
}

async function openPinScreen(pin?: string): Promise<TestStore> {
  const testStore = await startTestStore();
  if (pin !== undefined) unwrapResult(await savePin(testStore.store, pin));
  await renderApp({ services: testStore.services, url: "/settings" });
  await pressButton(/^Setup PIN/);
  if (pin !== undefined) await enterPin(pin);
  return testStore;
}

test("entering a PIN twice sets it", async () => {
  await openPinScreen();

  await enterPin("2580");
  await enterPin("2580");

  expect(screen.getByRole("button", { name: "Setup PIN, On" })).toBeOnTheScreen();
});

test("a different second entry starts again", async () => {
  await openPinScreen();

  await enterPin("2580");
  await enterPin("2581");

  expect(screen.getByRole("alert")).toHaveTextContent(/The two entries were different/);
  expect(screen.getByText("Choose a 4-digit PIN")).toBeOnTheScreen();
});

test("a PIN that cannot be stored is reported", async () => {
  const { services } = await openPinScreen();
  services.io.failWrites();

  await enterPin("2580");
  await enterPin("2580");

  expect(screen.getByRole("alert")).toHaveTextContent(/nothing was changed/);
});

test("Change PIN stores the new PIN", async () => {
  const { services } = await openPinScreen("1234");

  await pressButton("Change PIN");
  await enterPin("2580");
  await enterPin("2580");

  const { store } = await startTestStore(services);
  expect(unwrapResult(await verifyPin(store, "2580")).status).toBe("correct");
});

test("Remove PIN turns the PIN off after a confirmation", async () => {
  await openPinScreen("1234");

  await pressButton("Remove PIN");
  await pressButton("Remove");

  expect(screen.getByRole("button", { name: "Setup PIN, Off" })).toBeOnTheScreen();
});

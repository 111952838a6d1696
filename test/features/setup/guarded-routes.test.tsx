import { screen } from "@testing-library/react-native";

import { savePin } from "@/store/pin-commands";

import { enterPin } from "../../support/enter-pin";
import { renderApp } from "../../support/render-app";
import { startStoreWithMachine, unwrapResult } from "../../support/test-store";
import { pressButton } from "./form-actions";

const PIN = "1234";

async function renderWithPin(url: string): Promise<void> {
  const { store, services } = await startStoreWithMachine();
  unwrapResult(await savePin(store, PIN));
  await renderApp({ services, url });
}

test.each([
  "/machines/new",
  "/machines/press-1/setup",
  "/machines/press-1/products",
  "/calendar",
  "/archive",
])("%s asks for the PIN", async (url) => {
  await renderWithPin(url);

  expect(await screen.findByText("Enter the PIN")).toBeOnTheScreen();
});

test.each(["Products", "Calendar"])("%s opens from setup without a second PIN", async (name) => {
  await renderWithPin("/machines/press-1/setup");
  await enterPin(PIN);

  await pressButton(new RegExp(`^${name},`));

  expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
});

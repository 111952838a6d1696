import { fireEvent, screen } from "@testing-library/react-native";

import { savePin } from "@/store/pin-commands";

import { enterPin } from "../support/enter-pin";
import { advanceTime, renderApp } from "../support/render-app";
import { startStoreWithMachine, unwrapResult } from "../support/test-store";

test("check 12: five wrong PIN entries after tapping + lock the app for 60 seconds", async () => {
  const { store, services } = await startStoreWithMachine();
  unwrapResult(await savePin(store, "1234"));
  await renderApp({ services });
  fireEvent.press(await screen.findByRole("button", { name: "Add machine" }));
  await screen.findByText("Enter the PIN");

  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin("0000");

  expect(screen.getByRole("timer", { name: "60 seconds left" })).toBeOnTheScreen();
  await advanceTime(services, 59_000);
  expect(screen.getByText("Taktlog is locked")).toBeOnTheScreen();
  expect(screen.queryAllByRole("button")).toEqual([]);
  await advanceTime(services, 1000);
  await enterPin("1234");
  expect(screen.getByText("New machine")).toBeOnTheScreen();
});

import { fireEvent, screen } from "@testing-library/react-native";

import { flushUpdates, renderApp } from "../support/render-app";
import { startTestStore } from "../support/test-store";

test("check 1: a fresh install shows “Add your first machine” and no data", async () => {
  await renderApp();

  expect(await screen.findByText("Add your first machine")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /OEE today/ })).toBeNull();
});

test("check 2: an ideal cycle time of 0 shows an error and saves nothing", async () => {
  const { services } = await renderApp();
  fireEvent.press(await screen.findByRole("button", { name: "Add machine" }));
  fireEvent.changeText(await screen.findByLabelText("Ideal cycle time"), "0");

  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await flushUpdates();

  expect(screen.getByText("Enter a number greater than 0.")).toBeOnTheScreen();
  const { store } = await startTestStore(services);
  expect(store.state.getState().machines).toEqual([]);
});

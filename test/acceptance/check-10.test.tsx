import { fireEvent, screen } from "@testing-library/react-native";

import {
  ACTION_URL,
  BASELINE_DAY,
  captureJamHours,
  createAction,
  DONE_AT,
  RESULT_DAY,
  WINDOW_END,
} from "../support/action-builders";
import { flushUpdates, renderApp } from "../support/render-app";
import { startStoreWithMachine, startTestStore } from "../support/test-store";

test("check 10: an action done at 6 min/h is verified with −33% after 14 days at 4 min/h", async () => {
  const { store, services } = await startStoreWithMachine({ now: DONE_AT });
  await captureJamHours(store, BASELINE_DAY, 6);
  await createAction(store);
  const app = await renderApp({ services, url: ACTION_URL });
  fireEvent.press(await screen.findByRole("radio", { name: "Done" }));
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await flushUpdates();
  app.unmount();
  services.clock.setNow("2027-01-12T15:00:00+01:00");
  await captureJamHours((await startTestStore(services)).store, RESULT_DAY, 4);

  services.clock.setNow(WINDOW_END);
  await renderApp({ services, url: "/actions" });
  fireEvent.press(await screen.findByRole("button", { name: /^Fit a guide rail, .*, Verified,/ }));

  expect(await screen.findByText("−33%")).toBeOnTheScreen();
  expect(screen.getByLabelText("Before, 6.0 min/h, 8 h captured")).toBeOnTheScreen();
  expect(screen.getByLabelText("After, 4.0 min/h, 8 h captured")).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";

import {
  BREAKDOWN_LOG_URL,
  fillBreakdownForm,
  getLossMinByStart,
  NEW_BREAKDOWN_URL,
  pressButton,
  readStoredDay,
  typeText,
} from "../support/breakdown-steps";
import { renderApp } from "../support/render-app";
import { startStoreWithMachine } from "../support/test-store";

test.each(["00:10", "06:45", "11:20", "23:59"])(
  "check 6: at %s, 90 min from 06:30 give 30 min to 06:00, 60 min to 07:00 and none to 08:00",
  async (time) => {
    const { services } = await startStoreWithMachine({ now: `2027-01-12T${time}:00+01:00` });
    await renderApp({ services, url: NEW_BREAKDOWN_URL });
    await fillBreakdownForm("06:30", "90");

    await pressButton("Save");

    expect(getLossMinByStart(await readStoredDay(services))).toEqual({ "06:00": 30, "07:00": 60 });
  },
);

test("check 7: with photo permission denied, Add photo shows a hint and a comment saves", async () => {
  const { services } = await startStoreWithMachine();
  services.photoPicker.result = { status: "denied" };
  const app = await renderApp({ services, url: NEW_BREAKDOWN_URL });
  await fillBreakdownForm("06:30", "20");

  await pressButton("Add photo");
  expect(screen.getByText(/Allow it in the system settings/)).toBeOnTheScreen();
  await typeText("What happened?", "Guide is bent");
  await pressButton("Save");

  expect(app.getPathname()).toBe(BREAKDOWN_LOG_URL);
  expect(await screen.findByText("Guide is bent")).toBeOnTheScreen();
});

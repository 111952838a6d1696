import { fireEvent, screen, within } from "@testing-library/react-native";

import { buildReason } from "../support/builders";
import { flushUpdates, renderApp } from "../support/render-app";
import { captureInterval, moveClock, startStoreWithMachine } from "../support/test-store";

const URL = "/machines/press-1/evaluation";

function listBarLabels(chartName: string): unknown[] {
  const bars = within(screen.getByLabelText(chartName)).getAllByRole("button");
  return bars.map((bar) => bar.props.accessibilityLabel);
}

async function selectSegment(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole("radio", { name }));
  await flushUpdates();
}

test("check 8: the day's Pareto orders A, B, C with 50%, 80% and 100% cumulative", async () => {
  const reasons = ["C", "A", "B"].map((name) => buildReason({ id: name, name }));
  const { store, services } = await startStoreWithMachine({ reasons });
  await captureInterval(store, "2027-01-12 06:00", {
    goodPcs: 20,
    stepperMinByReasonId: { C: 20, B: 30 },
  });
  await captureInterval(store, "2027-01-12 07:00", {
    goodPcs: 20,
    stepperMinByReasonId: { A: 50 },
  });
  await renderApp({ services, url: URL });

  await selectSegment("Day");
  await selectSegment("Pareto");

  expect(listBarLabels("Loss minutes by reason")).toEqual([
    "A, 50 min, 50% cumulative",
    "B, 30 min, 80% cumulative",
    "C, 20 min, 100% cumulative",
  ]);
});

test("check 9: a week has a bar for each of its 7 days and tiles from the summed values", async () => {
  const testStore = await startStoreWithMachine({ now: "2027-01-11T15:00:00+01:00" });
  const { store, services } = testStore;
  await captureInterval(store, "2027-01-11 06:00", {
    goodPcs: 90,
    scrapPcs: 10,
    stepperMinByReasonId: { jam: 10 },
  });
  await moveClock(testStore, "2027-01-12T11:20:00+01:00");
  await captureInterval(store, "2027-01-12 06:00", { goodPcs: 60 });
  await captureInterval(store, "2027-01-12 07:00", { goodPcs: 60 });
  await renderApp({ services, url: `${URL}?periodKind=day` });

  await selectSegment("Week");

  expect(listBarLabels("OEE and pieces per day")).toEqual([
    "Mon 11 Jan, OEE 75.0%, 90 good, 10 scrap",
    "Tue 12 Jan, OEE 50.0%, 120 good, 0 scrap",
    "Wed 13 Jan, Still to come",
    "Thu 14 Jan, Still to come",
    "Fri 15 Jan, Still to come",
    "Sat 16 Jan, Still to come",
    "Sun 17 Jan, Still to come",
  ]);
  // The mean of the two days' percentages would be 62.5%.
  expect(screen.getByLabelText(/^OEE, 58\.3%/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Availability, 94\.4%/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Performance, 64\.7%/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Quality, 95\.5%/)).toBeOnTheScreen();
});

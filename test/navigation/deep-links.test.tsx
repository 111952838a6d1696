import { screen } from "@testing-library/react-native";

import { deleteAction } from "@/store/action-commands";
import { deleteBreakdown } from "@/store/breakdown-commands";
import { deleteMachine } from "@/store/machine-commands";

import { ACTION_REFERENCE, ACTION_URL, createAction } from "../support/action-builders";
import { pressButton } from "../support/capture-actions";
import { flushUpdates, renderApp } from "../support/render-app";
import { listRouteNames } from "../support/route-files";
import { addBreakdown } from "../support/test-breakdowns";
import {
  captureInterval,
  startStoreWithMachine,
  type TestStore,
  unwrapResult,
} from "../support/test-store";

const MACHINE_URL = "/machines/press-1";
const BREAKDOWN_URL = `${MACHINE_URL}/breakdowns/breakdown-1`;
const MACHINE_ROUTE_NAMES = listRouteNames().filter((name) => name.includes("[machineId]"));

function buildUrl(routeName: string, machineId: string): string {
  return `/${routeName}`
    .replace("[machineId]", machineId)
    .replace("[breakdownId]", "breakdown-1")
    .replace("[actionId]", "action-1")
    .replace(/\/index$/, "");
}

async function startStoreWithRecords(): Promise<TestStore> {
  const testStore = await startStoreWithMachine();
  await captureInterval(testStore.store, "2027-01-12 07:00");
  await addBreakdown(testStore, "2027-01-12 06:30", 20, { comment: "Belt torn" });
  await createAction(testStore.store);
  return testStore;
}

async function openLink({ services }: TestStore, url: string): Promise<void> {
  await renderApp({ services, url });
  await flushUpdates();
}

describe.each(MACHINE_ROUTE_NAMES)("%s shows the not-found state", (routeName) => {
  test("for a machineId that names a property of every object", async () => {
    await openLink(await startStoreWithRecords(), buildUrl(routeName, "constructor"));

    expect(screen.getByText("Nothing here")).toBeOnTheScreen();
  });

  test("for a deleted machine", async () => {
    const testStore = await startStoreWithRecords();
    unwrapResult(await deleteMachine(testStore.store, "press-1"));

    await openLink(testStore, buildUrl(routeName, "press-1"));

    expect(screen.getByText("Nothing here")).toBeOnTheScreen();
  });
});

test.each([BREAKDOWN_URL, `${BREAKDOWN_URL}/edit`])(
  "%s shows the not-found state for a deleted breakdown",
  async (url) => {
    const testStore = await startStoreWithRecords();
    unwrapResult(await deleteBreakdown(testStore.store, "press-1", "breakdown-1"));

    await openLink(testStore, url);

    expect(screen.getByText("Nothing here")).toBeOnTheScreen();
  },
);

test("the link to a deleted action shows the not-found state", async () => {
  const testStore = await startStoreWithRecords();
  unwrapResult(await deleteAction(testStore.store, ACTION_REFERENCE));

  await openLink(testStore, ACTION_URL);

  expect(screen.getByText("Nothing here")).toBeOnTheScreen();
});

test.each([
  "/unknown",
  "/machines/%E0%A4%A",
  `${MACHINE_URL}/breakdowns/constructor`,
  `${MACHINE_URL}/breakdowns/__proto__/edit`,
  `${MACHINE_URL}/actions/constructor`,
  `${MACHINE_URL}/capture`,
  `${MACHINE_URL}/capture?productionDay=2027-01-12&intervalId=unknown`,
  `${MACHINE_URL}/capture?productionDay=2027-01-12&productionDay=2027-01-11&intervalId=a`,
])("%s shows the not-found state", async (url) => {
  await openLink(await startStoreWithRecords(), url);

  expect(screen.getByText("Nothing here")).toBeOnTheScreen();
});

test.each([
  [`${MACHINE_URL}?productionDay=2027-02-30&shiftId=unknown`, "OEE this shift"],
  [`${MACHINE_URL}?productionDay=2027-01-12&productionDay=2027-01-11`, "OEE this shift"],
  [`${MACHINE_URL}?productionDay=9999-12-31&shiftId=a&shiftId=b`, "Press 1"],
  [`${MACHINE_URL}?productionDay=0000-01-01`, "Press 1"],
  [`${MACHINE_URL}/evaluation?view=pie&periodKind=constructor&day=today`, /75\.0%/],
  [`${MACHINE_URL}/evaluation?periodKind=day&periodKind=year&day=a&day=b`, /75\.0%/],
  [`${MACHINE_URL}/evaluation?periodKind=year&day=9999-12-31`, "Evaluation"],
  [`${MACHINE_URL}/evaluation?periodKind=week&day=0000-01-01`, "Evaluation"],
  ["/evaluation?machineId=unknown&view=pie&periodKind=decade&day=-1", /75\.0%/],
  [`${MACHINE_URL}/breakdowns?reasonId=unknown&firstDay=a&lastDay=2027-13-01`, "Belt torn"],
  [`${MACHINE_URL}/breakdowns?firstDay=0000-01-01&lastDay=9999-12-31`, "Belt torn"],
  [`${MACHINE_URL}/breakdowns?reasonId=a&reasonId=b&firstDay=a&firstDay=b&key=c`, "Belt torn"],
  [`${MACHINE_URL}/breakdowns/new?origin=a&origin=b`, "What happened?"],
  ["/actions/new?machineId=a&machineId=b&reasonId=constructor", "New action"],
  ["/calendar?machineId=unknown", "January 2027"],
  ["/calendar?machineId=a&machineId=b", "January 2027"],
])("%s still shows %s", async (url, expectedText) => {
  await openLink(await startStoreWithRecords(), url);

  expect(screen.queryAllByText(expectedText)).not.toHaveLength(0);
});

test("the not-found state leads to the machine list", async () => {
  await openLink(await startStoreWithRecords(), "/machines/unknown");

  await pressButton("Go to the machines");

  expect(screen.getByRole("button", { name: /^Press 1, OEE today/ })).toBeOnTheScreen();
});

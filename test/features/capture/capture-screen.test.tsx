import { fireEvent, screen } from "@testing-library/react-native";

import { saveBreakdown } from "@/store/breakdown-commands";
import { createMachine, saveMachineSetup } from "@/store/machine-commands";
import { Stepper } from "@/ui/stepper";

import { buildBreakdownInput, buildMachineSetup, buildReason } from "../../support/builders";
import {
  openInterval,
  pressButton,
  renderCapture,
  typeDigits,
} from "../../support/capture-actions";
import { advanceTime, flushUpdates, renderApp, setWindowSize } from "../../support/render-app";
import { getStoredTexts } from "../../support/stored-data";
import {
  captureInterval,
  getInterval,
  startStoreWithMachine,
  startTestStore,
  type TestStore,
  unwrapResult,
} from "../../support/test-store";

const MINUTE_MS = 60_000;
const FIRST_RANGE = "06:00–07:00";

function startStore(now = "2027-01-12T08:05:00+01:00"): Promise<TestStore> {
  return startStoreWithMachine({ now });
}

async function readFirstInterval({ services }: TestStore) {
  return getInterval((await startTestStore(services)).store, "2027-01-12 06:00");
}

describe("entry", () => {
  test("shows the figures while the operator types", async () => {
    await renderCapture(await startStore(), FIRST_RANGE);

    await typeDigits("100");

    expect(screen.getByLabelText("Performance, 83.3%")).toBeVisible();
    expect(screen.getByText("10 min without a reason")).toBeVisible();
  });

  test("an empty good count is rejected beside its field", async () => {
    await renderCapture(await startStore(), FIRST_RANGE);

    await pressButton("Save");

    expect(screen.getByLabelText("Good, empty")).toHaveTextContent(/Please fill this in/);
  });

  test("a stepper passes the planned minutes and the limit message appears without a save", async () => {
    await renderCapture(await startStore(), FIRST_RANGE);
    await pressButton("Material jam, 0");
    await typeDigits("60");

    await pressButton("Increase Material jam");

    expect(screen.getByText(/add up to 61 min/)).toBeVisible();
  });

  test("a phone types loss minutes in a sheet", async () => {
    await renderCapture(await startStore(), FIRST_RANGE, "phone");
    fireEvent.press(screen.getByRole("radio", { name: "Losses" }));

    await pressButton("Changeover, 0");
    await typeDigits("25");
    await pressButton("Done");

    expect(screen.getByLabelText("Changeover, 25")).toBeVisible();
  });

  test("a count above 105% is saved only after a confirmation that names the possible count", async () => {
    const testStore = await startStore();
    await renderCapture(testStore, FIRST_RANGE);
    await typeDigits("900");

    await pressButton("Save");
    expect(screen.getByText(/At most 120 pieces are possible in this interval/)).toBeVisible();
    await pressButton("Save anyway");

    expect(await readFirstInterval(testStore)).toMatchObject({ goodPcs: 900 });
  });

  test("No production planned saves without a count", async () => {
    const testStore = await startStore();
    await renderCapture(testStore, FIRST_RANGE);

    fireEvent.press(screen.getByRole("switch", { name: "No production planned" }));
    await pressButton("Save");

    expect(await readFirstInterval(testStore)).toMatchObject({ status: "planned_off" });
  });

  test("the note is saved with the entry", async () => {
    const testStore = await startStore();
    await renderCapture(testStore, FIRST_RANGE);
    await typeDigits("90");

    await pressButton("Add a note for the next shift");
    fireEvent.changeText(screen.getByLabelText("Note"), "Feeder rattles");
    await pressButton("Done");
    await pressButton("Save");

    expect(await readFirstInterval(testStore)).toMatchObject({ note: "Feeder rattles" });
  });

  test("a running interval can be captured early", async () => {
    const testStore = await startStore("2027-01-12T06:50:00+01:00");
    await renderCapture(testStore, FIRST_RANGE);

    await typeDigits("90");
    await pressButton("Save");

    expect(await readFirstInterval(testStore)).toMatchObject({ status: "captured" });
  });

  test("an inactive reason is offered only in an interval that uses it", async () => {
    const testStore = await startStore();
    await captureInterval(testStore.store, "2027-01-12 06:00", {
      stepperMinByReasonId: { changeover: 5 },
    });
    unwrapResult(
      await saveMachineSetup(testStore.store, buildMachineSetup({ reasons: [buildReason()] })),
    );

    await renderCapture(testStore, FIRST_RANGE);
    expect(screen.getByLabelText("Changeover, 5")).toBeVisible();
    await pressButton("Close");
    await openInterval("07:00–08:00");

    expect(screen.queryByLabelText("Increase Changeover")).toBeNull();
  });

  test("a key press renders no unchanged reason row again", async () => {
    await renderCapture(await startStore(), FIRST_RANGE);
    await pressButton("Material jam, 0");
    const getStepperProps = () => screen.UNSAFE_getAllByType(Stepper).map(({ props }) => props);
    const propsBefore = getStepperProps();

    await typeDigits("5");

    const isRenderedAgain = getStepperProps().map((props, index) => props !== propsBefore[index]);
    expect(isRenderedAgain).toEqual([true, false, false, false]);
  });
});

describe("the draft", () => {
  test("survives a clock tick", async () => {
    const testStore = await startStore();
    await renderCapture(testStore, FIRST_RANGE);
    await typeDigits("77");

    await advanceTime(testStore.services, MINUTE_MS);

    expect(screen.getByLabelText("Good, 77")).toBeVisible();
  });

  test("survives a change of the layout", async () => {
    await renderCapture(await startStore(), FIRST_RANGE);
    await typeDigits("77");

    setWindowSize("phone");
    await flushUpdates();

    expect(screen.getByLabelText("Good, 77")).toBeVisible();
  });

  test("survives a failed write, which shows a message", async () => {
    const testStore = await startStore();
    await renderCapture(testStore, FIRST_RANGE);
    await typeDigits("77");
    testStore.services.io.failWrites();

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/nothing was (saved|changed)/);
    expect(screen.getByLabelText("Good, 77")).toBeVisible();
  });

  test("is discarded only after a question", async () => {
    await renderCapture(await startStore(), FIRST_RANGE);
    await typeDigits("77");

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeVisible();
  });
});

describe("the queue", () => {
  test("Save and next opens the machine's next due interval with an empty count", async () => {
    await renderCapture(await startStore(), FIRST_RANGE);
    await typeDigits("90");

    await pressButton("Save and next (1)");

    expect(screen.getByRole("heading", { name: "07:00–08:00 · Press 1" })).toBeVisible();
    expect(screen.getByLabelText("Good, empty")).toBeVisible();
  });

  test("the plant queue continues with another machine", async () => {
    const { store, services } = await startStore();
    unwrapResult(await createMachine(store, buildMachineSetup({ id: "saw", name: "Saw" })));
    await renderApp({ services, size: "tablet" });
    await pressButton("Capture 4 due");
    await typeDigits("90");

    await pressButton("Save and next (3)");

    expect(screen.getByRole("heading", { name: "06:00–07:00 · Saw" })).toBeVisible();
  });
});

describe("breakdown minutes", () => {
  test("are the lower bound of their reason", async () => {
    const testStore = await startStore();
    unwrapResult(await saveBreakdown(testStore.store, buildBreakdownInput(), { isNew: true }));

    await renderCapture(testStore, FIRST_RANGE);

    expect(screen.getByLabelText("Material jam, 20")).toBeVisible();
    expect(screen.getByLabelText("Decrease Material jam")).toBeDisabled();
  });

  test("link to their breakdown", async () => {
    const testStore = await startStore();
    unwrapResult(await saveBreakdown(testStore.store, buildBreakdownInput(), { isNew: true }));
    const app = await renderCapture(testStore, FIRST_RANGE);

    await pressButton("Breakdown at 06:30, Material jam, 20 min");

    expect(app.getPathname()).toBe("/machines/press-1/breakdowns/breakdown-1");
  });

  test("of an ongoing breakdown prevent an early capture", async () => {
    const testStore = await startStore();
    const input = buildBreakdownInput({ durationMin: null });
    unwrapResult(await saveBreakdown(testStore.store, input, { isNew: true }));

    await renderCapture(testStore, "08:00–09:00");

    expect(screen.getByText(/The machine is still stopped/)).toBeVisible();
  });
});

test("a machine without an active reason leads to its setup", async () => {
  const app = await renderCapture(await startStoreWithMachine({ reasons: [] }), FIRST_RANGE);

  await pressButton("Open setup");

  expect(app.getPathname()).toBe("/machines/press-1/setup");
});

test("an unreadable product list leaves the form usable and names the cycle time", async () => {
  const testStore = await startStore();
  getStoredTexts(testStore.services).set("products:press-1", "{");

  await renderCapture(testStore, FIRST_RANGE);

  expect(screen.getByText(/This entry counts with 30 s per piece/)).toBeVisible();
});

test("a link with invalid parameters shows the not-found state", async () => {
  const { services } = await startStore();

  await renderApp({ services, url: "/machines/press-1/capture?productionDay=x&intervalId=y" });
  await flushUpdates();

  expect(screen.getByText(/not found|no longer|does not exist/i)).toBeVisible();
});

import { getPeriod, PERIOD_KINDS } from "@/domain/period";
import { getPeriodKey } from "@/domain/storage-keys";
import { loadReport } from "@/features/report/load-report";
import { createMachine } from "@/store/machine-commands";

import { createAction, finishMeasurement } from "../../support/action-builders";
import { buildMachineSetup, buildReason, buildShift, MACHINE_ID } from "../../support/builders";
import { evaluateMachine } from "../../support/evaluate-machine";
import { getReportHtml, getReportText } from "../../support/share-report";
import { addBreakdown } from "../../support/test-breakdowns";
import {
  captureInterval,
  moveClock,
  startStoreWithMachine,
  startTestStore,
  type TestStore,
  unwrapResult,
} from "../../support/test-store";

const TODAY = "2027-01-12";

/** One hour at 30 s with 150 good on "Press 1", and one with 90 good on "Lathe". */
async function startPlant(): Promise<TestStore> {
  const testStore = await startStoreWithMachine();
  const { store } = testStore;
  unwrapResult(await createMachine(store, buildMachineSetup({ id: "lathe", name: "Lathe" })));
  await captureInterval(store, `${TODAY} 06:00`, { goodPcs: 150 });
  await captureInterval(store, `${TODAY} 06:00`, { goodPcs: 90 }, "lathe");
  return testStore;
}

describe("figures", () => {
  test.each(PERIOD_KINDS)("the plant's %s reads 87.5%%", async (kind) => {
    const period = getPeriod(kind, TODAY);

    const text = await getReportText(await startPlant(), { machineId: null, period });

    expect(text).toContain("OEE 87.5% against a target of 75% 12.5 pts above target");
  });

  test.each(PERIOD_KINDS)("a machine's %s equals its evaluation", async (kind) => {
    const { store } = await startPlant();
    const request = { machineId: "lathe", period: getPeriod(kind, TODAY), filter: {} };

    const { results } = unwrapResult(await loadReport(store, request));

    expect(results).toMatchObject([
      await evaluateMachine(store, kind, TODAY, { machineId: "lathe" }),
    ]);
  });

  test("a machine's row in the plant report has the OEE of its own report", async () => {
    const testStore = await startPlant();

    expect(await getReportText(testStore, { machineId: null })).toContain("Lathe 75.0% 75%");
    expect(await getReportText(testStore, { machineId: "lathe" })).toContain("OEE 75.0% against");
  });

  test("a machine is rated against its unrounded target", async () => {
    const testStore = await startStoreWithMachine({ targetOeePct: 72.5 });
    await captureInterval(testStore.store, `${TODAY} 06:00`, { goodPcs: 90 });

    expect(await getReportText(testStore)).toContain("2.5 pts above target");
  });

  test("a target with a decimal is printed with it", async () => {
    const testStore = await startStoreWithMachine({ targetOeePct: 72.5 });
    await captureInterval(testStore.store, `${TODAY} 06:00`);

    expect(await getReportText(testStore)).toContain("against a target of 72.5%");
  });

  test("10.5 unexplained minutes read 10, as in the capture form", async () => {
    const testStore = await startStoreWithMachine();
    await captureInterval(testStore.store, `${TODAY} 06:00`, { goodPcs: 99 });

    expect(await getReportText(testStore)).toContain("10 min lost without a reason");
  });

  test("the report states its coverage", async () => {
    expect(await getReportText(await startPlant())).toContain("1 of 5 intervals captured");
  });

  test("the time split lists the losses between planned time and good pieces", async () => {
    const testStore = await startStoreWithMachine();
    const entry = { goodPcs: 90, scrapPcs: 10, stepperMinByReasonId: { jam: 10 } };
    await captureInterval(testStore.store, `${TODAY} 06:00`, entry);

    expect(await getReportText(testStore)).toContain(
      "Planned time 1 h Stopped − 10 min Slow 0 min Scrap − 5 min Good pieces 45 min",
    );
  });

  test("OEE is compared with the previous period", async () => {
    const testStore = await startStoreWithMachine({ now: "2026-12-31T15:00:00+01:00" });
    await captureInterval(testStore.store, "2026-12-31 06:00", { goodPcs: 60 });
    await moveClock(testStore, "2027-01-01T15:00:00+01:00");
    await captureInterval(testStore.store, "2027-01-01 06:00", { goodPcs: 90 });

    expect(await getReportText(testStore)).toContain("+25.0 pts 75.0% 50.0% the month before");
  });

  test("the plant's Pareto merges reasons of the same name", async () => {
    const testStore = await startPlant();
    const { store } = testStore;
    await captureInterval(store, `${TODAY} 07:00`, { stepperMinByReasonId: { jam: 4 } });
    await captureInterval(
      store,
      `${TODAY} 07:00`,
      { stepperMinByReasonId: { "lathe-jam": 6 } },
      "lathe",
    );

    expect(await getReportText(testStore, { machineId: null })).toContain(
      "1 Material jam 10 min 100%",
    );
  });

  test("a German report uses German texts and numbers", async () => {
    const text = await getReportText(await startPlant(), { machineId: null, language: "de" });

    expect(text).toContain("OEE 87,5 % bei einem Ziel von 75 %");
  });
});

describe("lists", () => {
  test("only the five longest breakdowns are listed, the longest first", async () => {
    const testStore = await startPlant();
    for (const [index, durationMin] of [3, 9, 2, 8, 5, 7].entries()) {
      const overrides = { id: `breakdown-${index}`, comment: `stop-${durationMin}` };
      await addBreakdown(testStore, `${TODAY} 08:${index}0`, durationMin, overrides);
    }

    const text = await getReportText(testStore);

    expect(text.match(/stop-\d/g)).toEqual(["stop-9", "stop-8", "stop-7", "stop-5", "stop-3"]);
  });

  test("a shift filter omits the breakdowns of other shifts", async () => {
    const late = buildShift({ id: "late", name: "Late shift", start: "14:00", end: "22:00" });
    const testStore = await startStoreWithMachine({
      now: "2027-01-12T18:00:00+01:00",
      shifts: [buildShift(), late],
    });
    await addBreakdown(testStore, `${TODAY} 08:00`, 40, { id: "first", comment: "stop-early" });
    await addBreakdown(testStore, `${TODAY} 15:00`, 10, { id: "second", comment: "stop-late" });
    await captureInterval(testStore.store, `${TODAY} 14:00`);

    const text = await getReportText(testStore, { filter: { shiftName: "Late shift" } });

    expect(text.match(/stop-\w+/g)).toEqual(["stop-late"]);
  });

  test("a filtered report names its filter", async () => {
    const text = await getReportText(await startPlant(), { filter: { shiftName: "Early shift" } });

    expect(text).toContain("Shift: Early shift");
  });

  test("an action shows its measured effect", async () => {
    const testStore = await finishMeasurement({ baselineMin: 6, resultMin: 4 });

    expect(await getReportText(testStore)).toContain(
      "−33% (6.0 min/h before, 4.0 min/h after) Verified",
    );
  });

  test("a machine's report says how many actions it omits", async () => {
    const testStore = await startPlant();
    for (const id of ["a", "b", "c", "d", "e"]) await createAction(testStore.store, { id });

    expect(await getReportText(testStore)).toContain("4 of 5 shown");
  });
});

describe("bad input", () => {
  test("markup in names and comments stays text", async () => {
    const name = '<b>Öl & "Fett"</b>';
    const testStore = await startStoreWithMachine({
      name,
      shifts: [buildShift({ name })],
      reasons: [buildReason({ name })],
    });
    await addBreakdown(testStore, `${TODAY} 08:00`, 10, { comment: name });
    await createAction(testStore.store, { title: name, owner: name });
    await captureInterval(testStore.store, `${TODAY} 06:00`);

    const html = await getReportHtml(testStore, { machineId: null });

    expect(html).toContain("&lt;b&gt;Öl &amp; &quot;Fett&quot;&lt;/b&gt;");
    expect(html).not.toContain("<b>");
  });

  test("the report refers to no external resource", async () => {
    const html = await getReportHtml(await startPlant(), { machineId: null });

    expect(html).not.toMatch(/https?:|href=|src=|url\((?!data:)/);
  });

  test("an unreadable day is named with its machine and left out", async () => {
    const testStore = await startPlant();
    await moveClock(testStore, "2027-01-13T11:20:00+01:00");
    const { store, services } = testStore;
    const storage = services.openStorage(store.state.getState().databaseName);
    await storage.setMany({ [getPeriodKey("day", MACHINE_ID, TODAY)]: "{" });

    const text = await getReportText(await startTestStore(services), {
      machineId: null,
      period: getPeriod("day", TODAY),
    });

    expect(text).toContain("cannot be read: Press 1 (12 Jan 2027) OEE 75.0%");
  });
});

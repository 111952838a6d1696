import { saveBreakdown } from "@/store/breakdown-commands";
import { saveProduct } from "@/store/product-commands";

import { buildBreakdownInput, buildReason, buildShift, MACHINE_ID } from "../../support/builders";
import {
  captureInterval,
  moveClock,
  startStoreWithMachine,
  type TestStore,
  unwrapResult,
} from "../../support/test-store";
import { exportRows, exportText } from "./run-export";

const NIGHT_SHIFT = buildShift({ name: "Night", start: "22:00", end: "06:00" });

/** 7 min down, 77 good and 3 scrap at 06:00. */
async function startWithCapture(): Promise<TestStore> {
  const testStore = await startStoreWithMachine();
  const entry = { goodPcs: 77, scrapPcs: 3, stepperMinByReasonId: { jam: 7 } };
  await captureInterval(testStore.store, "2027-01-12 06:00", entry);
  return testStore;
}

describe("intervals", () => {
  test("a captured interval has its sums and the 64.2% that the screens show", async () => {
    const [row] = await exportRows(await startWithCapture(), "intervals");

    expect(row).toEqual({
      Machine: "Press 1",
      "Production day": "2027-01-12",
      Shift: "Early shift",
      Start: "2027-01-12 06:00:00",
      "Start UTC offset (h)": "1",
      End: "2027-01-12 07:00:00",
      "End UTC offset (h)": "1",
      Status: "Captured",
      Product: "",
      "Ideal cycle time (s)": "30",
      "Good pieces": "77",
      "Scrap pieces": "3",
      "Planned time (min)": "60",
      "Stopped (min)": "7",
      "Runtime (min)": "53",
      "Ideal time of all pieces (min)": "40",
      "Ideal time of good pieces (min)": "38.5",
      "Unexplained (min)": "13",
      "Availability (%)": "88.3",
      "Performance (%)": "75.5",
      "Quality (%)": "96.3",
      "OEE (%)": "64.2",
      Note: "",
    });
  });

  test("a German file has German texts, semicolons and decimal commas", async () => {
    const text = await exportText(await startWithCapture(), "intervals", { language: "de" });

    expect(text).toContain('"Erfasst";;30;77;3;60;7;53;40;38,5;13;88,3;75,5;96,3;64,2;\r\n');
  });

  test("a file starts with the byte order mark and its header, without a sep= line", async () => {
    const text = await exportText(await startWithCapture(), "intervals");

    expect(text).toMatch(/^\uFEFF"Machine","Production day",/);
  });

  test("a file of several chunks has one header and ends each line with CRLF", async () => {
    const testStore = await startStoreWithMachine();
    await moveClock(testStore, "2027-02-10T11:00:00+01:00");

    const lines = (await exportText(testStore, "intervals")).split("\r\n");

    // The header, 30 days of 8 intervals, and the empty text after the last CRLF.
    expect(lines).toHaveLength(242);
    expect(lines.filter((line) => line.includes("Production day"))).toHaveLength(1);
  });

  test("only a captured interval has planned minutes, so the column sums up as on screen", async () => {
    const testStore = await startWithCapture();
    await captureInterval(testStore.store, "2027-01-12 07:00", { isPlannedOff: true });

    const rows = await exportRows(testStore, "intervals");

    expect(rows.slice(0, 6).map((row) => [row.Status, row["Planned time (min)"]])).toEqual([
      ["Captured", "60"],
      ["No production planned", ""],
      ["Due", ""],
      ["Due", ""],
      ["Due", ""],
      ["Open", ""],
    ]);
  });

  test("performance and quality are empty without runtime", async () => {
    const testStore = await startStoreWithMachine();
    const entry = { goodPcs: 0, stepperMinByReasonId: { jam: 60 } };
    await captureInterval(testStore.store, "2027-01-12 06:00", entry);

    const [row] = await exportRows(testStore, "intervals");

    expect(row).toMatchObject({ "Performance (%)": "", "Quality (%)": "", "OEE (%)": "0" });
  });

  test("an interval names its product and the product's cycle time", async () => {
    const testStore = await startStoreWithMachine();
    const product = { id: "p", machineId: MACHINE_ID, name: "Lid", idealCycleSec: 2.5 };
    unwrapResult(await saveProduct(testStore.store, { ...product, active: true }));
    await captureInterval(testStore.store, "2027-01-12 06:00", { productId: "p" });

    const [row] = await exportRows(testStore, "intervals");

    expect(row).toMatchObject({ Product: "Lid", "Ideal cycle time (s)": "2.5" });
  });

  test.each([
    ["2027-01-01", "2027-01-31", 8],
    ["2027-02-01", "2027-02-28", 0],
  ])(
    "the night shift of 31 January gives %s to %s %i rows",
    async (firstDay, lastDay, expected) => {
      const now = "2027-02-01T05:00:00+01:00";
      const testStore = await startStoreWithMachine({ now, shifts: [NIGHT_SHIFT] });

      const rows = await exportRows(testStore, "intervals", { firstDay, lastDay });

      expect(rows.filter((row) => row["Production day"] === "2027-01-31")).toHaveLength(expected);
    },
  );

  test("the offset tells the two occurrences of a repeated hour apart", async () => {
    const now = "2026-10-24T23:00:00+02:00";
    const testStore = await startStoreWithMachine({ now, shifts: [NIGHT_SHIFT] });

    const rows = await exportRows(testStore, "intervals", { firstDay: "2026-10-24" });

    const repeatedRows = rows.filter((row) => row.Start === "2026-10-25 02:00:00");
    expect(repeatedRows.map((row) => row["Start UTC offset (h)"])).toEqual(["2", "1"]);
  });
});

describe("losses", () => {
  test.each(["en", "de"] as const)("the reason `Rüsten; Öl` survives in %s", async (language) => {
    const reasons = [buildReason({ name: "Rüsten; Öl" })];
    const testStore = await startStoreWithMachine({ reasons });
    const entry = { stepperMinByReasonId: { jam: 5 } };
    await captureInterval(testStore.store, "2027-01-12 06:00", entry);

    const [row] = await exportRows(testStore, "losses", { language });

    expect(Object.values(row ?? {})).toContain("Rüsten; Öl");
  });

  test("stepper and breakdown minutes have one row per interval", async () => {
    const testStore = await startWithCapture();
    const input = buildBreakdownInput({ reasonId: "changeover", durationMin: 50 });
    unwrapResult(await saveBreakdown(testStore.store, input, { isNew: true }));

    const rows = await exportRows(testStore, "losses");

    expect(
      rows.map((row) => [row["Interval start"], row["Loss reason"], row["Loss (min)"], row.Source]),
    ).toEqual([
      ["2027-01-12 06:00:00", "Material jam", "7", "Capture"],
      ["2027-01-12 06:00:00", "Changeover", "30", "Breakdown"],
      ["2027-01-12 07:00:00", "Changeover", "20", "Breakdown"],
    ]);
  });
});

describe("breakdowns", () => {
  test("a breakdown has its times, names and comment", async () => {
    const testStore = await startStoreWithMachine();
    const input = buildBreakdownInput({
      comment: 'Belt "B" torn,\nreplaced',
      authorInitials: "MK",
    });
    unwrapResult(await saveBreakdown(testStore.store, input, { isNew: true }));

    expect(await exportRows(testStore, "breakdowns")).toEqual([
      {
        Machine: "Press 1",
        "Production day": "2027-01-12",
        Shift: "Early shift",
        Start: "2027-01-12 06:30:00",
        "Start UTC offset (h)": "1",
        End: "2027-01-12 06:50:00",
        "End UTC offset (h)": "1",
        "Duration (min)": "20",
        Status: "Ended",
        Product: "",
        "Loss reason": "Material jam",
        Category: "Availability",
        Comment: 'Belt "B" torn,\nreplaced',
        Initials: "MK",
        Photos: "0",
      },
    ]);
  });

  test("a breakdown that starts in a break has the shift that the evaluation counts it in", async () => {
    const shifts = [buildShift({ breaks: [{ start: "09:00", end: "10:00" }] })];
    const testStore = await startStoreWithMachine({ shifts });
    const input = buildBreakdownInput({ startMs: Date.parse("2027-01-12T09:50:00+01:00") });
    unwrapResult(await saveBreakdown(testStore.store, input, { isNew: true }));

    const [row] = await exportRows(testStore, "breakdowns");

    expect(row).toMatchObject({ Shift: "Early shift" });
  });

  test("an ongoing breakdown has no end and no duration", async () => {
    const testStore = await startStoreWithMachine();
    const input = buildBreakdownInput({ durationMin: null });
    unwrapResult(await saveBreakdown(testStore.store, input, { isNew: true }));

    const [row] = await exportRows(testStore, "breakdowns");

    expect(row).toMatchObject({ Status: "Ongoing", End: "", "Duration (min)": "" });
  });
});

import { saveBreakdown } from "@/store/breakdown-commands";
import { readBreakdownFormSource, readBreakdownPreview } from "@/store/breakdown-form-reads";
import { runQuery } from "@/store/run-command";

import { buildBreakdownInput } from "../support/builders";
import { captureInterval, startStoreWithMachine, unwrapResult } from "../support/test-store";

test("readBreakdownFormSource orders the reasons by their number of breakdowns", async () => {
  const { store } = await startStoreWithMachine();
  const reasonIdByStart = { "06:00": "jam", "07:00": "changeover", "08:00": "changeover" };
  for (const [start, reasonId] of Object.entries(reasonIdByStart)) {
    const startMs = Date.parse(`2027-01-12T${start}:00+01:00`);
    const input = buildBreakdownInput({ id: start, reasonId, startMs });
    unwrapResult(await saveBreakdown(store, input, { isNew: true }));
  }

  const source = await runQuery(store, (context) =>
    readBreakdownFormSource(context, { machineId: "press-1", breakdownId: null }),
  );

  expect(unwrapResult(source).frequentReasonIds).toEqual(["changeover", "jam"]);
});

describe("readBreakdownPreview of 30 min in an interval with 40 min of jam", () => {
  async function readPreview(reasonId: string | null) {
    const { store } = await startStoreWithMachine();
    await captureInterval(store, "2027-01-12 06:00", {
      goodPcs: 30,
      stepperMinByReasonId: { jam: 40 },
    });
    const start = "2027-01-12T06:30:00+01:00";
    const span = { id: "new", machineId: "press-1", reasonId, start, durationMin: 30 };
    return unwrapResult(await runQuery(store, (context) => readBreakdownPreview(context, span)));
  }

  test("reports the exceeded planned minutes for another reason", async () => {
    expect(await readPreview("changeover")).toMatchObject({
      limitFailure: { code: "lossesExceedPlanned", lossMin: 70 },
    });
  });

  test("reports no failure for the same reason, which may be the same stop", async () => {
    expect(await readPreview("jam")).toMatchObject({ limitFailure: null });
  });

  test("reports no failure before a reason is chosen", async () => {
    expect(await readPreview(null)).toMatchObject({ limitFailure: null });
  });
});

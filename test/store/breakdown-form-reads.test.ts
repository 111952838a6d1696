import { saveBreakdown } from "@/store/breakdown-commands";
import { readBreakdownFormSource } from "@/store/breakdown-form-reads";
import { runQuery } from "@/store/run-command";

import { buildBreakdownInput } from "../support/builders";
import { startStoreWithMachine, unwrapResult } from "../support/test-store";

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

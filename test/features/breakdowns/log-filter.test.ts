import { NO_BREAKDOWN_FILTER } from "@/domain/breakdown-log";
import {
  listFilterReasons,
  parseLogParams,
  selectFilterMachine,
} from "@/features/breakdowns/log-filter";

import { buildReason } from "../../support/builders";

const REASONS = [
  { ...buildReason({ id: "press-jam", name: "Jam" }), machineId: "press" },
  { ...buildReason({ id: "press-die", name: "Die change" }), machineId: "press" },
  { ...buildReason({ id: "lathe-jam", name: "Jam" }), machineId: "lathe" },
];

test.each([
  { reasonId: "lathe-jam" },
  { firstDay: "2027-02-30" },
  { lastDay: "today" },
  { firstDay: "2027-01-12", lastDay: "2027-01-11" },
])("parseLogParams ignores %j", (params) => {
  expect(parseLogParams({ machineId: "press", ...params }, REASONS)).toEqual({
    ...NO_BREAKDOWN_FILTER,
    machineId: "press",
  });
});

test("listFilterReasons lists a name that two machines share once", () => {
  expect(listFilterReasons(REASONS, null).map(({ name }) => name)).toEqual(["Die change", "Jam"]);
});

test("selectFilterMachine drops a reason that the machine does not have", () => {
  const filter = { ...NO_BREAKDOWN_FILTER, reasonName: "Die change" };

  expect(selectFilterMachine(filter, "lathe", REASONS).reasonName).toBeNull();
});

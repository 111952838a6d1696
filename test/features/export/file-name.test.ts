import { buildFileName } from "@/features/export/file-name";

test.each([
  ["Press 2", "taktlog_press-2.csv"],
  ["Fräse Größe 3", "taktlog_fraese-groesse-3.csv"],
  ["Détoureuse", "taktlog_detoureuse.csv"],
  ["../../Line A/B", "taktlog_line-a-b.csv"],
  ['a:*?"<>|\\%#\nb', "taktlog_a-b.csv"],
  ["冲压机 🏭", "taktlog.csv"],
  ["x".repeat(60), `taktlog_${"x".repeat(40)}.csv`],
])("buildFileName turns %j into %s", (machineName, expected) => {
  expect(buildFileName([machineName], "csv")).toBe(expected);
});

import { isBackupOverdue } from "@/features/backup/backup-status";

const nowMs = Date.parse("2027-01-12T12:00:00Z");

test.each([
  ["6 days of data and no backup", "2027-01-06T12:00:00Z", undefined, false],
  ["7 days of data and no backup", "2027-01-05T12:00:00Z", undefined, true],
  ["a backup from 6 days ago", "2026-01-01T12:00:00Z", "2027-01-06T12:00:00Z", false],
  ["a backup from 7 days ago", "2026-01-01T12:00:00Z", "2027-01-05T12:00:00Z", true],
  ["an old backup and only a new machine", "2027-01-11T12:00:00Z", "2026-01-01T12:00:00Z", false],
  ["a backup dated ten years ahead", "2026-01-01T12:00:00Z", "2037-01-01T12:00:00Z", true],
])("isBackupOverdue with %s", (_, createdAt, lastBackupAt, expected) => {
  expect(isBackupOverdue({ machines: [{ createdAt }], lastBackupAt, nowMs })).toBe(expected);
});

test("isBackupOverdue is false without machines", () => {
  expect(isBackupOverdue({ machines: [], lastBackupAt: undefined, nowMs })).toBe(false);
});

import { createFormat } from "@/i18n/format";

const english = createFormat("en");

test("formatTime reads the wall-clock part of an instant from another zone", () => {
  expect(english.formatTime("2027-01-12T06:00:00-05:00")).toBe("06:00");
});

test("formatDayTime reads epoch milliseconds in the device's zone", () => {
  expect(english.formatDayTime(Date.parse("2027-07-12T22:30:00Z"))).toBe("Tue 13 Jul, 00:30");
});

test.each([
  ["en", "Tue 12 Jan"],
  ["de", "Di 12. Jan"],
] as const)("formatDay names the weekday and month in %s", (language, expected) => {
  expect(createFormat(language).formatDay("2027-01-12")).toBe(expected);
});

test.each([
  ["2027-01-01", "Today"],
  ["2026-12-31", "Yesterday"],
  ["2027-01-02", "Tomorrow"],
  ["2027-01-03", "Sun 3 Jan"],
])("formatRelativeDay formats %s as %p on 2027-01-01", (day, expected) => {
  expect(english.formatRelativeDay(day, "2027-01-01")).toBe(expected);
});

test.each([
  ["2027-01-04", "2027-01-04", "4 Jan 2027"],
  ["2027-01-04", "2027-01-10", "4–10 Jan 2027"],
  ["2027-03-29", "2027-04-04", "29 Mar – 4 Apr 2027"],
  ["2026-12-28", "2027-01-03", "28 Dec 2026 – 3 Jan 2027"],
])("formatDateRange formats %s to %s as %p", (firstDay, lastDay, expected) => {
  expect(english.formatDateRange(firstDay, lastDay)).toBe(expected);
});

test("formatMonth accepts a month without a day", () => {
  expect(createFormat("de").formatMonth("2027-03")).toBe("März 2027");
});

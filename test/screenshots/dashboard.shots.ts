import { defineShot } from "./define-shot";

const PRESS_URL = "/machines/press-2";

defineShot({ name: "dashboard", state: "full", url: PRESS_URL });
defineShot({ name: "dashboard-stopped", state: "other", url: "/machines/mill-3" });
defineShot({
  name: "dashboard-filled",
  state: "other",
  url: "/machines/mill-3",
  now: "2027-01-12T13:10:00+01:00",
});
defineShot({ name: "dashboard-between-shifts", state: "other", url: "/machines/packing-line" });
defineShot({
  name: "dashboard-backlog",
  state: "other",
  url: PRESS_URL,
  now: "2027-01-21T06:20:00+01:00",
});
defineShot({
  name: "dashboard-extremes",
  state: "other",
  url: "/machines/extreme",
  scenario: "extremes",
});
defineShot({ name: "dashboard-damaged", state: "other", url: PRESS_URL, scenario: "damaged" });

defineShot({
  name: "dashboard-earlier-shift",
  state: "other",
  url: PRESS_URL,
  steps: ({ page, t }) => page.getByRole("button", { name: t("dashboard.shift.previous") }).click(),
});

defineShot({
  name: "dashboard-handover",
  state: "other",
  url: PRESS_URL,
  now: "2027-01-12T14:10:00+01:00",
  steps: ({ page, t }) =>
    page.getByRole("button", { name: t("dashboard.handover.title", { shiftName: "" }) }).click(),
});

defineShot({ name: "dashboard-loading", state: "other", url: PRESS_URL, scenario: "slow-reads" });
defineShot({
  name: "dashboard-error",
  state: "other",
  url: `${PRESS_URL}?productionDay=2026-12-01`,
  scenario: "failed-reads",
});

for (const machineId of ["archived", "no-shift", "no-reason"]) {
  defineShot({
    name: `dashboard-${machineId}`,
    state: "other",
    url: `/machines/${machineId}`,
    scenario: "incomplete",
  });
}

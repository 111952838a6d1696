import { defineShot } from "./define-shot";

const MACHINE_URL = "/evaluation?machineId=press-2&day=2027-01-04";

defineShot({ name: "report-button", state: "full", url: MACHINE_URL });
defineShot({
  name: "report-full-storage",
  state: "other",
  url: MACHINE_URL,
  scenario: "full-storage",
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t("report.button") }).click();
    await page.getByText(t("report.failure.storageFull")).waitFor();
  },
});

import { defineShot } from "./define-shot";

defineShot({ name: "not-found", state: "other", url: "/missing", scenario: "empty" });
defineShot({ name: "start-loading", state: "other", scenario: "slow-storage" });
defineShot({
  name: "crash",
  state: "other",
  scenario: "crash",
  expectedProblem: /scenario "crash"/,
});

import { runQuery } from "@/store/run-command";

import { seedDemoPlant } from "../../dev/demo/seed-demo-plant";
import { createFakeServices } from "../support/fake-services";
import { startTestStore, unwrapResult } from "../support/test-store";

test("the demo plant has an action in every status", async () => {
  const services = createFakeServices();
  await seedDemoPlant(services);
  const { store } = await startTestStore(services);

  const actions = await runQuery(store, async ({ repository }) => {
    const machines = await repository.machines.read();
    return (await Promise.all(machines.map(({ id }) => repository.getActions(id).read()))).flat();
  });

  expect(new Set(unwrapResult(actions).map(({ status }) => status))).toEqual(
    new Set(["open", "in_progress", "done", "verified", "ineffective"]),
  );
}, 120_000);

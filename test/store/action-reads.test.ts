import { readActionEffect, readActions } from "@/store/action-reads";
import { createMachine } from "@/store/machine-commands";
import { runQuery } from "@/store/run-command";

import { ACTION_REFERENCE, createAction, startMeasurement } from "../support/action-builders";
import { buildMachineSetup } from "../support/builders";
import {
  startStoreWithMachine,
  startTestStore,
  type TestStore,
  unwrapResult,
} from "../support/test-store";

async function startStoreWithUnreadableActions(): Promise<TestStore> {
  const { store, services } = await startStoreWithMachine();
  await createMachine(store, buildMachineSetup({ id: "lathe" }));
  await createAction(store);
  services.openStorage("taktlog-a").values.set("actions:lathe", "{");
  return startTestStore(services);
}

test("readActions of all machines skips a machine whose actions are unreadable", async () => {
  const { store } = await startStoreWithUnreadableActions();

  const result = await runQuery(store, (context) => readActions(context, null));

  expect(result).toMatchObject({ ok: true, value: [{ id: "action-1" }] });
});

test("readActions of one machine fails when its actions are unreadable", async () => {
  const { store } = await startStoreWithUnreadableActions();

  const result = await runQuery(store, (context) => readActions(context, "lathe"));

  expect(result).toEqual({ ok: false, failure: { code: "valueUnreadable", key: "actions:lathe" } });
});

test("readActionEffect returns the totals so far during a measurement", async () => {
  const { store } = await startMeasurement({ baselineMin: 6, resultMin: 4 });

  const result = await runQuery(store, (context) => readActionEffect(context, ACTION_REFERENCE));

  expect(unwrapResult(result)?.resultDays[0]).toEqual({ lossMin: 32, plannedMin: 480 });
});

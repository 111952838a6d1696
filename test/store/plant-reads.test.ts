import { getPeriod } from "@/domain/period";
import { createMachine } from "@/store/machine-commands";
import { loadPlantData } from "@/store/plant-reads";

import { buildMachineSetup } from "../support/builders";
import { startTestStore, unwrapResult } from "../support/test-store";

test("loadPlantData reports its progress after every 8 machines", async () => {
  const { store } = await startTestStore();
  for (let index = 0; index < 20; index += 1) {
    unwrapResult(await createMachine(store, buildMachineSetup({ id: `machine-${index}` })));
  }
  const ratios: number[] = [];

  await loadPlantData(store, getPeriod("week", "2027-01-12"), {
    onProgress: (ratio) => ratios.push(ratio),
  });

  expect(ratios).toEqual([0.4, 0.8]);
});

import { act } from "@testing-library/react-native";
import { Profiler } from "react";

import { MachineCard } from "@/features/machines/machine-card";
import { AppStoreContext } from "@/store/store-hooks";

import { renderWithUi } from "../../support/render-with-ui";
import { captureInterval, moveClock, startStoreWithMachine } from "../../support/test-store";

test.each([
  ["inside an interval", "2027-01-12T11:21:00+01:00", 0],
  ["at the end of an interval", "2027-01-12T12:00:00+01:00", 1],
])("a clock tick %s (%s) renders the card %d times", async (_, now, expectedRenderCount) => {
  const testStore = await startStoreWithMachine();
  await captureInterval(testStore.store, "2027-01-12 06:00");
  const { machines } = testStore.store.state.getState();
  const onRender = jest.fn<void, []>();
  renderWithUi(
    <AppStoreContext value={testStore.store}>
      <Profiler id="card" onRender={onRender}>
        {machines.map((machine) => (
          <MachineCard key={machine.id} machine={machine} />
        ))}
      </Profiler>
    </AppStoreContext>,
  );
  onRender.mockClear();

  await act(() => moveClock(testStore, now));

  expect(onRender).toHaveBeenCalledTimes(expectedRenderCount);
});

import { fireEvent, screen } from "@testing-library/react-native";

import { createMachine } from "@/store/machine-commands";

import { buildMachineSetup } from "../../support/builders";
import { flushUpdates, renderApp } from "../../support/render-app";
import { startStoreWithMachine } from "../../support/test-store";

async function saveTitleOnly(query: string): Promise<void> {
  const { store, services } = await startStoreWithMachine();
  await createMachine(store, buildMachineSetup({ id: "lathe" }));
  await renderApp({ services, url: `/actions/new?${query}` });
  fireEvent.changeText(await screen.findByLabelText("Title"), "Stage the tools");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await flushUpdates();
}

test("machineId and reasonId of the link fill the form", async () => {
  await saveTitleOnly("machineId=lathe&reasonId=lathe-jam");

  expect(screen.getByText("Action saved")).toBeOnTheScreen();
});

test.each([
  ["machineId=lathe&reasonId=jam", 1],
  ["machineId=unknown&reasonId=jam", 2],
])("the link %s leaves %i required fields empty", async (query, emptyCount) => {
  await saveTitleOnly(query);

  expect(screen.getAllByText("Please fill this in.")).toHaveLength(emptyCount);
});

import { fireEvent, screen } from "@testing-library/react-native";

import { archiveMachine, createMachine } from "@/store/machine-commands";

import { createAction } from "../../support/action-builders";
import { buildMachineSetup } from "../../support/builders";
import { flushUpdates, renderApp, setWindowSize } from "../../support/render-app";
import { startStoreWithMachine, type TestStore } from "../../support/test-store";

/** An overdue action on "Press 1", and one in progress on "Lathe". */
async function startStoreWithActions(): Promise<TestStore> {
  const testStore = await startStoreWithMachine();
  await createMachine(testStore.store, buildMachineSetup({ id: "lathe", name: "Lathe" }));
  await createAction(testStore.store, { dueDate: "2027-01-08" });
  await createAction(testStore.store, {
    id: "action-2",
    machineId: "lathe",
    reasonId: "lathe-changeover",
    title: "Stage the tools",
    status: "in_progress",
  });
  return testStore;
}

async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates(500);
}

describe("on a phone", () => {
  test("a row shows title, reason, machine, owner, overdue mark, due date and progress", async () => {
    const { services } = await startStoreWithActions();

    await renderApp({ services, url: "/actions" });

    const name =
      "Fit a guide rail, Material jam · Press 1 · Maintenance, Open · overdue, Due 8 Jan, 0%";
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  test("a status chip filters the rows", async () => {
    const { services } = await startStoreWithActions();
    await renderApp({ services, url: "/actions" });

    await pressControl("In progress 1", "checkbox");

    expect(screen.getByText("Stage the tools")).toBeOnTheScreen();
    expect(screen.queryByText("Fit a guide rail")).toBeNull();
  });

  test("the machine filter limits the counts", async () => {
    const { services } = await startStoreWithActions();
    await renderApp({ services, url: "/actions" });

    await pressControl("Machine, All machines");
    await pressControl("Lathe", "radio");

    expect(await screen.findByRole("checkbox", { name: "All 1" })).toBeOnTheScreen();
  });

  test("the actions of an archived machine are hidden", async () => {
    const { store, services } = await startStoreWithActions();
    await archiveMachine(store, "lathe");

    await renderApp({ services, url: "/actions" });

    expect(await screen.findByRole("checkbox", { name: "All 1" })).toBeOnTheScreen();
  });

  test("unreadable actions of one machine are named beside the others", async () => {
    const { services } = await startStoreWithActions();
    services.openStorage("taktlog-a").values.set("actions:lathe", "{");

    await renderApp({ services, url: "/actions" });

    expect(await screen.findByText("Fit a guide rail")).toBeOnTheScreen();
    expect(screen.getByText(/Damaged and left untouched: the actions of Lathe/)).toBeOnTheScreen();
  });

  test("a new action appears in the list", async () => {
    const { services } = await startStoreWithMachine();
    await renderApp({ services, url: "/actions" });

    await pressControl("New action");
    fireEvent.changeText(screen.getByLabelText("Title"), "Preheat the tool");
    fireEvent(screen.getByLabelText("Loss reason"), "valueChange", "startup");
    await pressControl("Save");

    expect(
      screen.getByRole("button", { name: /^Preheat the tool, Start-up scrap/ }),
    ).toBeOnTheScreen();
  });

  test("a deleted action leaves the list, also with unsaved changes", async () => {
    const { services } = await startStoreWithActions();
    await renderApp({ services, url: "/actions" });
    await pressControl(/^Stage the tools/);
    fireEvent.changeText(screen.getByLabelText("Owner"), "Tool shop");

    await pressControl("Delete action");
    await pressControl("Delete");

    expect(screen.getByRole("checkbox", { name: "All 1" })).toBeOnTheScreen();
  });

  test("leaving a changed action asks first", async () => {
    const { services } = await startStoreWithActions();
    await renderApp({ services, url: "/actions" });
    await pressControl(/^Stage the tools/);
    fireEvent.changeText(screen.getByLabelText("Owner"), "Tool shop");

    await pressControl("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("on a wide tablet", () => {
  async function renderWithUnsavedOwner(): Promise<void> {
    const { services } = await startStoreWithActions();
    await renderApp({ services, url: "/actions", size: "tablet" });
    fireEvent.changeText(await screen.findByLabelText("Owner"), "Tool shop");
  }

  test("Keep editing stays with the changed action", async () => {
    await renderWithUnsavedOwner();

    await pressControl(/^Stage the tools/);
    await pressControl("Keep editing");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Fit a guide rail");
    expect(screen.getByLabelText("Owner")).toHaveDisplayValue("Tool shop");
  });

  test("Discard opens the other action without the draft", async () => {
    await renderWithUnsavedOwner();

    await pressControl(/^Stage the tools/);
    await pressControl("Discard");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Stage the tools");
    expect(screen.getByLabelText("Owner")).toHaveDisplayValue("Maintenance");
  });

  test("Save updates the row", async () => {
    await renderWithUnsavedOwner();

    await pressControl("Save");

    expect(screen.getByText("Material jam · Press 1 · Tool shop")).toBeOnTheScreen();
  });

  test("a rotation to one pane keeps the draft", async () => {
    await renderWithUnsavedOwner();

    setWindowSize("phone");
    await flushUpdates();

    expect(screen.getByLabelText("Owner")).toHaveDisplayValue("Tool shop");
  });
});

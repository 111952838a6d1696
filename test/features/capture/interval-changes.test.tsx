import { fireEvent, screen } from "@testing-library/react-native";

import { saveProduct } from "@/store/product-commands";

import { buildShift, MACHINE_ID } from "../../support/builders";
import { pressButton, renderCapture, typeDigits } from "../../support/capture-actions";
import { confirmDateTime } from "../../support/render-app";
import {
  captureInterval,
  startStoreWithMachine,
  type TestStore,
  unwrapResult,
} from "../../support/test-store";

const FIRST_RANGE = "06:00–07:00";

async function addProduct(
  { store }: TestStore,
  name: string,
  idealCycleSec: number,
): Promise<void> {
  const product = { id: name, machineId: MACHINE_ID, name, idealCycleSec, active: true };
  unwrapResult(await saveProduct(store, product));
}

async function chooseProduct(label: string): Promise<void> {
  await pressButton(/^Product, /);
  fireEvent.press(screen.getByRole("radio", { name: label }));
}

async function chooseFromMenu(title: RegExp): Promise<void> {
  await pressButton("Change interval");
  await pressButton(title);
}

async function chooseSplitTime(time: string): Promise<void> {
  await chooseFromMenu(/^Split at a changeover/);
  await pressButton(/^Changeover at, /);
  await confirmDateTime(`2027-01-12T${time}:00+01:00`);
}

describe("products", () => {
  test("a machine without products shows no product control", async () => {
    await renderCapture(await startStoreWithMachine(), FIRST_RANGE);

    expect(screen.queryByLabelText(/^Product/)).toBeNull();
  });

  test("the last product is carried forward", async () => {
    const testStore = await startStoreWithMachine();
    await addProduct(testStore, "Bracket", 48);
    await captureInterval(testStore.store, "2027-01-12 06:00", { productId: "Bracket" });

    await renderCapture(testStore, "07:00–08:00");

    expect(screen.getByLabelText("Product, Bracket · 48 s")).toBeVisible();
  });

  test("a long product list can be searched", async () => {
    const testStore = await startStoreWithMachine();
    for (let index = 1; index <= 12; index++) await addProduct(testStore, `Part-${index}`, 20);
    await renderCapture(testStore, FIRST_RANGE);

    await pressButton(/^Product, /);
    fireEvent.changeText(screen.getByLabelText("Search"), "part-12");

    expect(screen.getAllByRole("radio")).toHaveLength(1);
  });

  test("a shift with two products and a changeover reads A 97.0%, P 95.6% and OEE 92.7%", async () => {
    const testStore = await startStoreWithMachine({
      now: "2027-01-12T14:05:00+01:00",
      intervalMin: 480,
      shifts: [buildShift({ breaks: [{ start: "11:00", end: "11:40" }] })],
    });
    await addProduct(testStore, "Bracket", 48);
    await addProduct(testStore, "Flange", 72);
    await renderCapture(testStore, "06:00–14:00");

    await chooseSplitTime("08:05");
    await pressButton("Split");
    await chooseProduct("Bracket · 48 s");
    await typeDigits("150");
    await pressButton("Save and next (1)");
    await chooseProduct("Flange · 72 s");
    await typeDigits("240");
    await pressButton("Changeover, 0");
    await typeDigits("13");
    await pressButton("Save");

    expect(screen.getByLabelText("Availability, 97.0%")).toBeVisible();
    expect(screen.getByLabelText("Performance, 95.6%")).toBeVisible();
    expect(screen.getByLabelText("OEE this shift, 92.7%")).toBeVisible();
  });
});

describe("the interval menu", () => {
  test("rejects a split outside the interval", async () => {
    await renderCapture(await startStoreWithMachine(), FIRST_RANGE);

    await chooseSplitTime("07:30");

    expect(screen.getByText("Choose a time inside 06:00–07:00.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Split" })).toBeDisabled();
  });

  test("undoes an uncaptured split", async () => {
    await renderCapture(await startStoreWithMachine(), FIRST_RANGE);
    await chooseSplitTime("06:20");
    await pressButton("Split");

    await chooseFromMenu(/^Undo split/);

    expect(screen.getByRole("heading", { name: "06:00–07:00 · Press 1" })).toBeVisible();
  });

  test("merges the selected due intervals", async () => {
    const testStore = await startStoreWithMachine({ now: "2027-01-12T10:05:00+01:00" });
    await renderCapture(testStore, FIRST_RANGE);

    await chooseFromMenu(/^Merge due intervals/);
    fireEvent.press(screen.getByRole("checkbox", { name: "09:00–10:00" }));
    await pressButton("Merge");

    expect(screen.getByRole("heading", { name: "06:00–09:00 · Press 1" })).toBeVisible();
  });

  test("clears an entry after a confirmation", async () => {
    const testStore = await startStoreWithMachine();
    await captureInterval(testStore.store, "2027-01-12 06:00");
    await renderCapture(testStore, FIRST_RANGE);

    await chooseFromMenu(/^Clear entry/);
    await pressButton("Clear entry");

    expect(screen.getByLabelText("Good, empty")).toBeVisible();
  });
});

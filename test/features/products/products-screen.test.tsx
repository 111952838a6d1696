import { screen } from "@testing-library/react-native";

import { saveProduct } from "@/store/product-commands";

import { MACHINE_ID } from "../../support/builders";
import { renderApp } from "../../support/render-app";
import {
  captureInterval,
  startStoreWithMachine,
  type TestStore,
  unwrapResult,
} from "../../support/test-store";
import { fillField, pressButton, selectOption } from "../setup/form-actions";

const url = `/machines/${MACHINE_ID}/products`;
const product = {
  id: "bracket",
  machineId: MACHINE_ID,
  name: "Bracket",
  idealCycleSec: 48,
  active: true,
};

async function startStoreWithProduct({ active = true, isUsed = false } = {}): Promise<TestStore> {
  const testStore = await startStoreWithMachine();
  unwrapResult(await saveProduct(testStore.store, { ...product, active }));
  if (isUsed) {
    const entry = { goodPcs: 60, productId: product.id };
    await captureInterval(testStore.store, "2027-01-12 06:00", entry);
  }
  return testStore;
}

test("a 24 s cycle with 4 pieces is saved as 6 s per piece", async () => {
  const { services } = await startStoreWithMachine();
  await renderApp({ services, url });
  await pressButton("Add product");
  await fillField("Name", "Cap");
  await pressButton("Unit, Seconds per piece");
  await selectOption(/^Seconds per cycle/);
  await fillField("Ideal cycle time", "24");
  await fillField("Pieces per cycle", "4");

  await pressButton("Save");

  expect(
    screen.getByRole("button", { name: "Cap, 6 s per piece · 600 per hour" }),
  ).toBeOnTheScreen();
});

test("a duplicate product name gets a message", async () => {
  const { services } = await startStoreWithProduct();
  await renderApp({ services, url });
  await pressButton("Add product");
  await fillField("Name", "BRACKET");
  await fillField("Ideal cycle time", "30");

  await pressButton("Save");

  expect(screen.getByText("The name “Bracket” is already in use.")).toBeOnTheScreen();
});

test("a failed write shows a message and keeps the editor", async () => {
  const { services } = await startStoreWithProduct();
  await renderApp({ services, url });
  await pressButton(/^Bracket/);
  await fillField("Name", "Bracket S");
  services.io.failWrites();

  await pressButton("Save");

  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Bracket S");
});

test("a search without a match says so", async () => {
  const { services } = await startStoreWithProduct();
  await renderApp({ services, url });

  await fillField("Search products", "cap");

  expect(screen.getByText("Nothing matches your search.")).toBeOnTheScreen();
});

test("deleting a used product makes it inactive", async () => {
  const { services } = await startStoreWithProduct({ isUsed: true });
  await renderApp({ services, url });
  await pressButton(/^Bracket/);

  await pressButton("Delete");
  await pressButton("Delete");

  expect(screen.getByRole("button", { name: /^Bracket.*Inactive$/ })).toBeOnTheScreen();
});

test("an inactive product can be reactivated", async () => {
  const { services } = await startStoreWithProduct({ active: false });
  await renderApp({ services, url });
  await pressButton(/^Bracket/);

  await pressButton("Reactivate");

  expect(screen.getByRole("button", { name: /^Bracket.*per hour$/ })).toBeOnTheScreen();
});

test("a changed cycle time of a used product previews its correction", async () => {
  const { services } = await startStoreWithProduct({ isUsed: true });
  await renderApp({ services, url });
  await pressButton(/^Bracket/);
  await fillField("Ideal cycle time", "54");
  await pressButton("Save");

  await selectOption("From a date");

  expect(await screen.findByLabelText("OEE after, 90.0%")).toBeOnTheScreen();
});

test("the machine card names the current product", async () => {
  const { services } = await startStoreWithProduct({ isUsed: true });

  await renderApp({ services });

  expect(screen.getByText("Bracket")).toBeOnTheScreen();
});

import { fireEvent, screen } from "@testing-library/react-native";

import { createMachine } from "@/store/machine-commands";

import { buildMachineSetup } from "../../support/builders";
import type { FakeServices } from "../../support/fake-services";
import { flushUpdates, renderApp } from "../../support/render-app";
import { captureInterval, startStoreWithMachine, unwrapResult } from "../../support/test-store";

const MACHINE_URL = "/machines/press-1/evaluation";

/** The plant reads 87.5% today. */
async function createPlant(): Promise<FakeServices> {
  const { store, services } = await startStoreWithMachine();
  unwrapResult(await createMachine(store, buildMachineSetup({ id: "lathe", name: "Lathe" })));
  await captureInterval(store, "2027-01-12 06:00", { goodPcs: 150 });
  await captureInterval(store, "2027-01-12 06:00", { goodPcs: 90 }, "lathe");
  return services;
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
  await flushUpdates();
  await flushUpdates();
}

test.each(["phone", "tablet"] as const)(
  "on a %s the report has the plant's OEE on screen",
  async (size) => {
    const services = await createPlant();
    await renderApp({ services, url: "/evaluation", size });
    await screen.findByLabelText(/^OEE, 87\.5%/);

    await pressButton("Report");

    expect(services.printer.jobs[0]?.html).toContain("OEE 87.5% against a target of 75%");
  },
);

test("a double tap shares one report", async () => {
  const services = await createPlant();
  await renderApp({ services, url: MACHINE_URL });
  const button = await screen.findByRole("button", { name: "Report" });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(services.fileExchange.sharedFiles).toHaveLength(1);
});

test("an empty period offers no report", async () => {
  await renderApp({ services: await createPlant(), url: `${MACHINE_URL}?day=2026-06-01` });
  await screen.findByText("No captured data in this period");

  expect(screen.getByRole("button", { name: "Report" })).toBeDisabled();
});

test("a failed print shows a message", async () => {
  const services = await createPlant();
  jest.spyOn(services.printer, "printToPdf").mockRejectedValue(new Error("Print failed"));
  await renderApp({ services, url: MACHINE_URL });

  await pressButton("Report");

  expect(screen.getByText("The PDF could not be created. Please try again.")).toBeOnTheScreen();
});

test("Try again shares the report after a failed print", async () => {
  const services = await createPlant();
  jest.spyOn(services.printer, "printToPdf").mockRejectedValueOnce(new Error("Print failed"));
  await renderApp({ services, url: MACHINE_URL });
  await pressButton("Report");

  await pressButton("Try again");

  expect(services.fileExchange.sharedFiles).toHaveLength(1);
});

import { act, fireEvent, screen } from "@testing-library/react-native";
import type * as Linking from "expo-linking";
import { type Href, router } from "expo-router";

import { savePin } from "@/store/pin-commands";

import { enterPin } from "../../support/enter-pin";
import type { FakeServices } from "../../support/fake-services";
import { advanceTime, flushUpdates, renderApp } from "../../support/render-app";
import { startStoreWithMachine, unwrapResult } from "../../support/test-store";

const PROMPT = "Enter the PIN";
const LOCKOUT = "Taktlog is locked";
const SETUP_URL = "/machines/press-1/setup";

async function createServicesWithPin(): Promise<FakeServices> {
  const { store, services } = await startStoreWithMachine();
  unwrapResult(await savePin(store, "1234"));
  return services;
}

async function pushRoute(href: Href): Promise<void> {
  act(() => router.push(href));
  await flushUpdates();
}

async function goBack(): Promise<void> {
  act(() => router.back());
  await flushUpdates();
}

async function causeLockout(): Promise<void> {
  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin("0000");
}

describe("guarded routes", () => {
  test.each([
    "/machines/new",
    SETUP_URL,
    "/machines/press-1/products",
    "/calendar",
    "/archive",
    "/settings/pin",
    "/settings/restore",
    "/settings/delete-all",
  ])("a deep link to %s asks for the PIN", async (url) => {
    await renderApp({ services: await createServicesWithPin(), url });

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });

  test.each([
    "/machines/press-1/capture",
    "/machines/press-1/breakdowns/new",
    "/actions/new",
    "/machines/press-1/evaluation",
    "/settings/export",
    "/settings/backup",
  ])("%s never asks for the PIN", async (url) => {
    await renderApp({ services: await createServicesWithPin(), url });

    expect(screen.queryByText(PROMPT)).toBeNull();
  });

  test("the guarded screen is not mounted before the PIN is entered", async () => {
    await renderApp({ services: await createServicesWithPin(), url: "/settings/pin" });

    expect(screen.queryByText("Remove PIN", { includeHiddenElements: true })).toBeNull();
  });

  test("a wrong PIN names the remaining tries", async () => {
    await renderApp({ services: await createServicesWithPin(), url: "/settings/pin" });

    await enterPin("0000");

    expect(screen.getByRole("alert")).toHaveTextContent("Wrong PIN. 4 tries left.");
  });

  test("backspace removes the last digit", async () => {
    await renderApp({ services: await createServicesWithPin(), url: "/settings/pin" });

    await enterPin("129");
    fireEvent.press(screen.getByRole("button", { name: "Delete last digit" }));
    await enterPin("34");

    expect(screen.getByText("Remove PIN")).toBeOnTheScreen();
  });

  test("the prompt says that a forgotten PIN costs no data and leads to the backup", async () => {
    const app = await renderApp({ services: await createServicesWithPin(), url: SETUP_URL });

    fireEvent.press(screen.getByRole("button", { name: "Forgot the PIN?" }));
    expect(screen.getByText("A forgotten PIN costs no data")).toBeOnTheScreen();
    fireEvent.press(screen.getByRole("button", { name: "Create backup" }));
    await flushUpdates();

    expect(app.getPathname()).toBe("/settings/backup");
  });

  test("an unreadable PIN keeps the screen closed and offers the backup", async () => {
    const services = await createServicesWithPin();
    services.openStorage("taktlog-control").values.set("pin", "{");

    await renderApp({ services, url: SETUP_URL });

    expect(screen.getByText("The stored PIN is damaged")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Create backup" })).toBeOnTheScreen();
    expect(screen.queryByDisplayValue("Press 1")).toBeNull();
  });
});

describe("access", () => {
  async function openUnlockedSetup(): Promise<FakeServices> {
    const { services } = await renderApp({
      services: await createServicesWithPin(),
      url: "/settings",
    });
    await pushRoute(SETUP_URL);
    await enterPin("1234");
    return services;
  }

  test("access ends when the guarded screen is left", async () => {
    await openUnlockedSetup();

    await goBack();
    await pushRoute(SETUP_URL);

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });

  test("a guarded screen pushed from an unlocked one does not ask", async () => {
    await openUnlockedSetup();

    await pushRoute("/settings/pin");

    expect(screen.getByText("Remove PIN")).toBeOnTheScreen();
  });

  test("returning from a guarded screen to the unlocked one does not ask", async () => {
    await openUnlockedSetup();
    await pushRoute("/settings/pin");

    await goBack();

    expect(screen.getByDisplayValue("Press 1")).toBeOnTheScreen();
  });

  test("returning from an unguarded screen asks again and keeps the form", async () => {
    await openUnlockedSetup();
    fireEvent.changeText(screen.getByDisplayValue("Press 1"), "Press 9");
    await pushRoute("/settings/export");

    await goBack();

    expect(screen.queryByDisplayValue("Press 9")).toBeNull();
    await enterPin("1234");
    expect(screen.getByDisplayValue("Press 9")).toBeOnTheScreen();
  });

  test("a deep link inherits no access from an unlocked screen", async () => {
    const linking = jest.requireMock<typeof Linking>("expo-linking");
    const addEventListener = jest.spyOn(linking, "addEventListener");
    await openUnlockedSetup();

    act(() => {
      const [, listener] = addEventListener.mock.lastCall ?? [];
      listener?.({ url: "taktlog://settings/pin" });
      router.navigate("/settings/pin");
    });
    await flushUpdates();

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });
});

describe("lockout", () => {
  test("a restart continues the countdown on any screen", async () => {
    const app = await renderApp({ services: await createServicesWithPin(), url: SETUP_URL });
    await causeLockout();
    app.unmount();
    app.services.clock.advanceMs(20_000);

    await renderApp({ services: app.services, url: "/settings" });

    expect(screen.getByRole("timer", { name: "40 seconds left" })).toBeOnTheScreen();
  });

  test("a clock set back does not make it longer than 60 seconds", async () => {
    const services = await createServicesWithPin();
    await renderApp({ services, url: "/settings/pin" });
    await causeLockout();
    await advanceTime(services, 1000);

    services.clock.advanceMs(-3_600_000);
    await advanceTime(services, 59_000);

    expect(screen.queryByText(LOCKOUT)).toBeNull();
    await enterPin("1234");
    expect(screen.getByText("Remove PIN")).toBeOnTheScreen();
  });

  test("an open form keeps its input", async () => {
    const services = await createServicesWithPin();
    await renderApp({ services, url: "/actions/new?machineId=press-1" });
    fireEvent.changeText(screen.getByLabelText("Title"), "Fit a guide rail");
    await pushRoute(SETUP_URL);
    await causeLockout();

    await advanceTime(services, 60_000);
    await goBack();

    expect(screen.getByDisplayValue("Fit a guide rail")).toBeOnTheScreen();
  });
});

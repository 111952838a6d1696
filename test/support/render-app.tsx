import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { PropsWithChildren, ReactElement } from "react";
import { Dimensions } from "react-native";

import { ServicesContext } from "@/platform/services-context";

import { createFakeServices, type FakeServices } from "./fake-services";

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1280, height: 800 },
};

export type WindowSize = keyof typeof WINDOW_SIZES;

export interface RenderAppOptions {
  readonly services?: FakeServices;
  readonly url?: string;
  readonly size?: WindowSize;
}

export type RenderedApp = ReturnType<typeof renderRouter> & { readonly services: FakeServices };

export function setWindowSize(size: WindowSize): void {
  const metrics = { ...WINDOW_SIZES[size], scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Runs pending promises and the timers of the next `durationMs`. The service clock stays. */
export async function flushUpdates(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the service clock and the timers together. */
export async function advanceTime(services: FakeServices, durationMs: number): Promise<void> {
  services.clock.advanceMs(durationMs);
  await flushUpdates(durationMs);
}

/**
 * Renders the routes in src/app with Jest's fake timers and waits for the start-up reads.
 * To simulate a restart, call `unmount` and render again with the same `services`.
 */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { services = createFakeServices(), url = "/", size = "phone" } = options;

  function ServicesProvider({ children }: PropsWithChildren): ReactElement {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  setWindowSize(size);
  const result = renderRouter("src/app", { initialUrl: url, wrapper: ServicesProvider });
  await flushUpdates();
  return Object.assign(result, { services });
}

/** Confirms the open date or time picker with `isoTime`. */
export async function confirmDateTime(isoTime: string): Promise<void> {
  const picker = await screen.findByTestId("date-time-picker", { includeHiddenElements: true });
  fireEvent(picker, "confirm", new Date(isoTime));
  await flushUpdates();
}

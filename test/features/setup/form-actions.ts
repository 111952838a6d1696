import { fireEvent, screen } from "@testing-library/react-native";

import type { AppState } from "@/store/app-state";

import type { FakeServices } from "../../support/fake-services";
import { flushUpdates } from "../../support/render-app";
import { startTestStore } from "../../support/test-store";

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
  await flushUpdates();
}

export async function selectOption(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("radio", { name }));
  await flushUpdates();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The state that a restart would load. */
export async function loadStoredState(services: FakeServices): Promise<AppState> {
  const { store } = await startTestStore(services);
  return store.state.getState();
}

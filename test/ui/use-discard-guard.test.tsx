import { act, fireEvent, screen } from "@testing-library/react-native";
import { router, Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";

import { Button } from "@/ui/button";
import { useDiscardGuard } from "@/ui/use-discard-guard";

import { KitProviders } from "./kit-providers";

function ChangedForm() {
  const leaveForm = useDiscardGuard(true);
  return <Button label="Save" onPress={() => leaveForm(() => router.back())} />;
}

function openChangedForm() {
  const routes = { _layout: () => <Stack />, index: () => null, settings: ChangedForm };
  const app = renderRouter(routes, { wrapper: KitProviders });
  act(() => router.push("/settings"));
  return app;
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

test("a changed form stays open if the user keeps editing", async () => {
  const app = openChangedForm();
  act(() => router.back());

  await pressButton("Keep editing");

  expect(app.getPathname()).toBe("/settings");
});

test("a changed form closes if the user discards the changes", async () => {
  const app = openChangedForm();
  act(() => router.back());

  await pressButton("Discard");

  expect(app.getPathname()).toBe("/");
});

test("the returned function leaves a changed form without asking", async () => {
  const app = openChangedForm();

  await pressButton("Save");

  expect(app.getPathname()).toBe("/");
});

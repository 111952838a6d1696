import { act, renderHook } from "@testing-library/react-native";

import { useSubmit } from "@/ui/use-submit";

test("useSubmit ignores a second call while the action is pending", async () => {
  const action = jest.fn(async () => {});
  const { result } = renderHook(() => useSubmit(action));

  await act(async () => {
    result.current.submit();
    result.current.submit();
  });

  expect(action).toHaveBeenCalledTimes(1);
});

test("useSubmit accepts a call after the action has settled", async () => {
  const action = jest.fn(async () => {});
  const { result } = renderHook(() => useSubmit(action));
  await act(async () => result.current.submit());

  await act(async () => result.current.submit());

  expect(action).toHaveBeenCalledTimes(2);
});

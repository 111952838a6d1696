import type { SharedValue } from "react-native-reanimated";

/** A Reanimated shared value without a UI thread: it holds a value and notifies nobody. */
export function createSharedValue<Value>(initialValue: Value): SharedValue<Value> {
  const sharedValue: SharedValue<Value> = {
    value: initialValue,
    get: () => sharedValue.value,
    set(next) {
      sharedValue.value = next instanceof Function ? next(sharedValue.value) : next;
    },
    modify(modifier) {
      if (modifier !== undefined) sharedValue.value = modifier(sharedValue.value);
    },
    addListener: () => undefined,
    removeListener: () => undefined,
  };
  return sharedValue;
}

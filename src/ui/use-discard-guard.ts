import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";

import { useConfirmDiscard } from "./use-confirm";
import { useFocusGuard } from "./use-focus-guard";

/**
 * Asks before the screen is removed while `isDirty` is true. The returned function runs
 * `navigate` without the question, for leaving after a successful save or delete. If the user went
 * back during the save, it withdraws the open question, or does nothing if the screen has closed.
 */
export function useDiscardGuard(isDirty: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const runIfFocused = useFocusGuard();
  const isLeaveAllowedRef = useRef(false);
  const questionControllerRef = useRef<AbortController>(null);

  // A screen that stays mounted after a save is guarded again from its next change.
  useEffect(() => {
    if (isDirty) isLeaveAllowedRef.current = false;
  }, [isDirty]);

  async function dispatchIfAllowed(action: NavigationAction): Promise<void> {
    if (!isLeaveAllowedRef.current) {
      questionControllerRef.current = new AbortController();
      if (!(await confirmDiscard(questionControllerRef.current.signal))) return;
    }
    navigation.dispatch(action);
  }

  usePreventRemove(isDirty, ({ data }) => void dispatchIfAllowed(data.action));

  return (navigate) => {
    isLeaveAllowedRef.current = true;
    questionControllerRef.current?.abort();
    runIfFocused(navigate);
  };
}

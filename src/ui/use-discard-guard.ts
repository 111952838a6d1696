import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";

import { useConfirmDiscard } from "./use-confirm";

/**
 * Asks before the screen is removed while `isDirty` is true. The returned function runs
 * `navigate` without the question, for leaving after a successful save or delete.
 */
export function useDiscardGuard(isDirty: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowedRef = useRef(false);

  // A screen that stays mounted after a save is guarded again from its next change.
  useEffect(() => {
    if (isDirty) isLeaveAllowedRef.current = false;
  }, [isDirty]);

  async function dispatchIfAllowed(action: NavigationAction) {
    if (isLeaveAllowedRef.current || (await confirmDiscard())) navigation.dispatch(action);
  }

  usePreventRemove(isDirty, ({ data }) => void dispatchIfAllowed(data.action));

  return (navigate) => {
    isLeaveAllowedRef.current = true;
    navigate();
  };
}

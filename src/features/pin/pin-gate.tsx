import { type PropsWithChildren, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAppState } from "@/store/store-hooks";

import { PinPromptScreen } from "./pin-prompt-screen";
import { UnreadablePinScreen } from "./unreadable-pin-screen";
import { useRouteAccess } from "./use-route-access";

/**
 * Mounts a route's screen once the PIN was entered, or at once if none is set. When access ends
 * while the route is still in the stack, the screen is only hidden, so its form keeps its state.
 */
export function PinGate({ children }: PropsWithChildren): ReactElement {
  const pinStatus = useAppState((state) => state.pinStatus);
  const { isUnlocked, unlockRoute } = useRouteAccess(pinStatus === "unset");
  const isOpen = isUnlocked || pinStatus === "unset";
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setHasOpened(true);

  return (
    <>
      {hasOpened && <View style={isOpen ? styles.visible : styles.hidden}>{children}</View>}
      {!isOpen && pinStatus === "set" && <PinPromptScreen onUnlock={unlockRoute} />}
      {!isOpen && pinStatus === "unreadable" && <UnreadablePinScreen />}
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: "none" } });

import { type ReactElement, useState } from "react";

import { useAppState } from "@/store/store-hooks";
import { navigateBack } from "@/ui/screen-header";

import { NewPinScreen } from "./new-pin-screen";
import { PinOptionsScreen } from "./pin-options-screen";

export function PinScreen(): ReactElement {
  const pinStatus = useAppState((state) => state.pinStatus);
  // Fixed at mount, so that the view does not switch while the route closes after a save.
  const [hadPin] = useState(pinStatus === "set");
  const [isChanging, setIsChanging] = useState(false);
  if (!hadPin) return <NewPinScreen onCancel={navigateBack} />;
  if (isChanging) return <NewPinScreen onCancel={() => setIsChanging(false)} />;
  return <PinOptionsScreen onChange={() => setIsChanging(true)} />;
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFailureText } from "@/features/failures/use-failure-text";
import { verifyPin } from "@/store/pin-commands";
import { useAppStore } from "@/store/store-hooks";
import { Screen } from "@/ui/screen";
import { useHaptic } from "@/ui/use-haptic";

import { ForgottenPinButton } from "./forgotten-pin-button";
import { PinPad } from "./pin-pad";

export function PinPromptScreen({ onUnlock }: { readonly onUnlock: () => void }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const playHaptic = useHaptic();
  const { describeFailure } = useFailureText();
  const [error, setError] = useState<string>();

  async function submitPin(pin: string): Promise<void> {
    const result = await verifyPin(store, pin);
    if (result.ok && result.value.status === "correct") {
      onUnlock();
      return;
    }
    playHaptic("error");
    if (!result.ok) {
      setError(describeFailure(result.failure));
    } else if (result.value.status === "wrong") {
      setError(t("pin.prompt.wrong", { count: result.value.remainingAttemptCount }));
    } else {
      setError(undefined);
    }
  }

  return (
    <Screen title={t("pin.title")} leading="close">
      <PinPad
        title={t("pin.prompt.title")}
        message={t("pin.prompt.message")}
        error={error}
        onComplete={submitPin}
        footer={<ForgottenPinButton />}
      />
    </Screen>
  );
}

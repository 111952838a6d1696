import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFailureText } from "@/features/failures/use-failure-text";
import { savePin } from "@/store/pin-commands";
import { useAppStore } from "@/store/store-hooks";
import { Screen } from "@/ui/screen";
import { navigateBack } from "@/ui/screen-header";
import { Text } from "@/ui/text";
import { useToast } from "@/ui/toast";
import { useFocusGuard } from "@/ui/use-focus-guard";
import { useHaptic } from "@/ui/use-haptic";

import { PinPad } from "./pin-pad";

/** Takes the new PIN twice, saves it and leaves the route. */
export function NewPinScreen({ onCancel }: { readonly onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const playHaptic = useHaptic();
  const runIfFocused = useFocusGuard();
  const { describeFailure } = useFailureText();
  const [firstPin, setFirstPin] = useState<string>();
  const [error, setError] = useState<string>();
  const isRepeating = firstPin !== undefined;

  function restartEntry(message: string): void {
    playHaptic("error");
    setFirstPin(undefined);
    setError(message);
  }

  async function submitPin(pin: string): Promise<void> {
    if (!isRepeating) {
      setFirstPin(pin);
      setError(undefined);
      return;
    }
    if (pin !== firstPin) {
      restartEntry(t("pin.choose.mismatch"));
      return;
    }
    const result = await savePin(store, pin);
    if (!result.ok) {
      restartEntry(describeFailure(result.failure));
      return;
    }
    showToast(t("pin.choose.saved"));
    runIfFocused(navigateBack);
  }

  return (
    <Screen title={t("pin.title")} leading="close" onLeadingPress={onCancel}>
      <PinPad
        title={t(isRepeating ? "pin.choose.repeatTitle" : "pin.choose.title")}
        message={t(isRepeating ? "pin.choose.repeatMessage" : "pin.choose.message")}
        error={error}
        onComplete={submitPin}
        footer={
          <Text variant="small" tone="secondary" align="center">
            {t("pin.choose.backupHint")}
          </Text>
        }
      />
    </Screen>
  );
}

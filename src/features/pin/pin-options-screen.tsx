import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import LockPasswordIcon from "@hugeicons/core-free-icons/LockPasswordIcon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import SquareUnlock02Icon from "@hugeicons/core-free-icons/SquareUnlock02Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Failure } from "@/domain/failure";
import { useFailureText } from "@/features/failures/use-failure-text";
import { removePin } from "@/store/pin-commands";
import { useAppStore } from "@/store/store-hooks";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import { navigateBack } from "@/ui/screen-header";
import { useToast } from "@/ui/toast";
import { useConfirm } from "@/ui/use-confirm";
import { useFocusGuard } from "@/ui/use-focus-guard";
import { useHaptic } from "@/ui/use-haptic";
import { useSubmit } from "@/ui/use-submit";

import { RecoverySteps } from "./recovery-steps";

export function PinOptionsScreen({ onChange }: { readonly onChange: () => void }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const playHaptic = useHaptic();
  const runIfFocused = useFocusGuard();
  const { describeFailure } = useFailureText();
  const [failure, setFailure] = useState<Failure>();

  const removal = useSubmit(async () => {
    const isConfirmed = await confirm({
      title: t("pin.manage.removeTitle"),
      message: t("pin.manage.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await removePin(store);
    if (!result.ok) {
      playHaptic("error");
      setFailure(result.failure);
      return;
    }
    showToast(t("pin.manage.removed"));
    runIfFocused(navigateBack);
  });

  return (
    <Screen title={t("pin.title")} subtitle={t("pin.manage.isOn")} leading="back" isNarrow>
      {failure !== undefined && <Notice tone="danger" message={describeFailure(failure)} />}
      <Card isFlush>
        <ListRow icon={LockPasswordIcon} title={t("pin.manage.change")} onPress={onChange} />
        <ListRow
          icon={Delete02Icon}
          tone="danger"
          title={t("pin.manage.remove")}
          hasDivider
          hasChevron={false}
          onPress={removal.submit}
        />
      </Card>
      <Card isFlush>
        <ListRow
          icon={SquareLock02Icon}
          title={t("pin.manage.guardedTitle")}
          subtitle={t("pin.manage.guarded")}
        />
        <ListRow
          icon={SquareUnlock02Icon}
          title={t("pin.manage.openTitle")}
          subtitle={t("pin.manage.open")}
          hasDivider
        />
      </Card>
      <Card title={t("pin.forgotten.action")} subtitle={t("pin.forgotten.message")}>
        <RecoverySteps />
      </Card>
    </Screen>
  );
}

import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import Download04Icon from "@hugeicons/core-free-icons/Download04Icon";
import Upload04Icon from "@hugeicons/core-free-icons/Upload04Icon";
import { router } from "expo-router";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Failure } from "@/domain/failure";
import { listRecoveryOptions, RECOVERY_ROUTE_NAMES } from "@/features/backup/recovery-options";
import {
  describeFailure,
  describeStoredValue,
  type DescriptionContext,
} from "@/features/failures/describe-failure";
import { useDescriptionContext } from "@/features/failures/use-failure-text";
import { startStore } from "@/store/lifecycle";
import { useAppState, useAppStore } from "@/store/store-hooks";
import { Card } from "@/ui/card";
import { ErrorState } from "@/ui/error-state";
import { ListRow } from "@/ui/list-row";
import { Screen } from "@/ui/screen";
import { Column } from "@/ui/stack";

const OPTION_ICONS = {
  backup: Upload04Icon,
  restore: Download04Icon,
  deleteAll: Delete02Icon,
};

/** The general text for an unreadable value refers to Settings, which cannot open now. */
function describeStartFailure(failure: Failure, context: DescriptionContext): string {
  if (failure.code !== "valueUnreadable") return describeFailure(failure, context);
  return context.t("backup.recovery.damaged", { value: describeStoredValue(failure.key, context) });
}

function StartFailureScreen({ failure }: { readonly failure: Failure }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const context = useDescriptionContext();
  return (
    <Screen title={t("shell.appName")} isNarrow>
      <Column justify="center" style={{ flexGrow: 1 }}>
        <Column>
          <ErrorState
            title={t("shell.startFailed")}
            message={describeStartFailure(failure, context)}
            onRetry={() => void startStore(store)}
          />
        </Column>
        <Card title={t("backup.recovery.title")} isFlush>
          {listRecoveryOptions(failure).map((option, index) => (
            <ListRow
              key={option}
              icon={OPTION_ICONS[option]}
              title={t(`backup.recovery.${option}`)}
              subtitle={t(`backup.recovery.${option}Detail`)}
              tone={option === "deleteAll" ? "danger" : undefined}
              hasDivider={index > 0}
              onPress={() => router.push(`/${RECOVERY_ROUTE_NAMES[option]}`)}
            />
          ))}
        </Card>
      </Column>
    </Screen>
  );
}

/** After a failed start, shows the failure instead of every route that is no way to recover. */
export function StartFailureGate({
  routeName,
  children,
}: PropsWithChildren<{ readonly routeName: string }>): ReactNode {
  const failure = useAppState((state) => state.startFailure);
  if (failure === undefined) return children;
  const isRecoveryRoute = listRecoveryOptions(failure).some(
    (option) => RECOVERY_ROUTE_NAMES[option] === routeName,
  );
  return isRecoveryRoute ? children : <StartFailureScreen failure={failure} />;
}

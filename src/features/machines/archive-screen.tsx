import Archive02Icon from "@hugeicons/core-free-icons/Archive02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Machine } from "@/domain/machine";
import { useCommandFeedback } from "@/features/forms/use-command-feedback";
import { useFormat } from "@/i18n/use-format";
import { unarchiveMachine } from "@/store/machine-commands";
import { useAppState, useAppStore } from "@/store/store-hooks";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { EmptyState } from "@/ui/empty-state";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import { navigateBack } from "@/ui/screen-header";
import { ScrollPane } from "@/ui/scroll-pane";
import { Text } from "@/ui/text";
import { useSubmit } from "@/ui/use-submit";

export function ArchiveScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { failureMessage, reportResult } = useCommandFeedback();
  const store = useAppStore();
  const machines = useAppState((state) => state.machines).filter(({ archived }) => archived);

  const restoration = useSubmit(async ({ id, name }: Machine) => {
    reportResult(await unarchiveMachine(store, id), t("machines.archive.restored", { name }));
  });

  return (
    <Screen
      title={t("machines.archive.title")}
      subtitle={t("machines.archive.subtitle")}
      leading="back"
      body="fixed"
      isNarrow
    >
      {failureMessage !== undefined && <Notice tone="danger" message={failureMessage} />}
      {machines.length === 0 ? (
        <EmptyState
          icon={Archive02Icon}
          title={t("machines.archive.emptyTitle")}
          message={t("machines.archive.emptyMessage")}
        >
          <Button label={t("common.done")} onPress={navigateBack} />
        </EmptyState>
      ) : (
        <ScrollPane>
          <Card isFlush>
            {machines.map((machine, index) => (
              <ListRow
                key={machine.id}
                title={machine.name}
                subtitle={t("machines.archive.added", { date: formatDate(machine.createdAt) })}
                hasDivider={index > 0}
                trailing={
                  <Button
                    label={t("machines.archive.restore")}
                    accessibilityLabel={t("machines.archive.restoreMachine", {
                      name: machine.name,
                    })}
                    onPress={() => restoration.submit(machine)}
                  />
                }
              />
            ))}
          </Card>
          <Text variant="small" tone="secondary">
            {t("machines.archive.hint")}
          </Text>
        </ScrollPane>
      )}
    </Screen>
  );
}

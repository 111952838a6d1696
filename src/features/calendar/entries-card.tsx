import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Period } from "@/domain/period";
import { useDescriptionContext } from "@/features/failures/use-failure-text";
import { useCommandFeedback } from "@/features/forms/use-command-feedback";
import { LabelledProgress } from "@/features/setup/labelled-progress";
import { removeClosure } from "@/store/closure-commands";
import { removeExtraShift } from "@/store/extra-shift-commands";
import { useAppStore } from "@/store/store-hooks";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useConfirm } from "@/ui/use-confirm";
import { useSubmit } from "@/ui/use-submit";

import { type CalendarScope, filterCalendar } from "./calendar-days";
import { type CalendarEntry, listCalendarEntries } from "./calendar-entries";
import { MARK_STYLES } from "./day-cell";

interface EntriesCardProps {
  readonly scope: CalendarScope;
  readonly month: Period;
}

export function EntriesCard({ scope, month }: EntriesCardProps): ReactElement {
  const { t } = useTranslation();
  const context = useDescriptionContext();
  const store = useAppStore();
  const confirm = useConfirm();
  const { failureMessage, reportResult } = useCommandFeedback();
  const [progressRatio, setProgressRatio] = useState<number>();
  const entries = listCalendarEntries(filterCalendar(scope, month), context);

  const removal = useSubmit(async ({ id, kind, title, daysText, scopeText }: CalendarEntry) => {
    const isConfirmed = await confirm({
      title: t("calendar.undo.title", { title }),
      message: `${daysText} · ${scopeText}\n${t(`calendar.undo.${kind}Message`)}`,
      confirmLabel: t("calendar.undo.action"),
    });
    if (!isConfirmed) return;
    setProgressRatio(0);
    const result = await (kind === "closure"
      ? removeClosure(store, id, setProgressRatio)
      : removeExtraShift(store, id));
    setProgressRatio(undefined);
    reportResult(result, t("calendar.undo.done"));
  });

  return (
    <Card
      isFlush
      title={t("calendar.exceptions")}
      subtitle={context.format.formatMonth(month.firstDay)}
      style={{ flexGrow: 1 }}
    >
      {failureMessage !== undefined && <Notice isFlush tone="danger" message={failureMessage} />}
      {progressRatio !== undefined && (
        <Column padding="lg">
          <LabelledProgress label={t("calendar.progress")} ratio={progressRatio} />
        </Column>
      )}
      {entries.length === 0 && (
        <Column padding="lg">
          <Text tone="secondary">{t("calendar.noExceptions")}</Text>
        </Column>
      )}
      {entries.map((entry, index) => (
        <ListRow
          key={entry.id}
          icon={MARK_STYLES[entry.kind === "closure" ? "noProduction" : "extraShift"].icon}
          title={entry.title}
          subtitle={`${entry.daysText} · ${entry.scopeText}`}
          hasDivider={index > 0}
          trailing={
            <Button
              label={t("calendar.undo.action")}
              accessibilityLabel={t("calendar.undo.actionFor", {
                title: entry.title,
                days: entry.daysText,
              })}
              onPress={() => removal.submit(entry)}
            />
          }
        />
      ))}
    </Card>
  );
}

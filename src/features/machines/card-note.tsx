import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { rankLosses } from "@/domain/pareto";
import type { Totals } from "@/domain/totals";
import { useFormat } from "@/i18n/use-format";
import type { MachineState } from "@/store/app-state";
import { readPreviousDayOee } from "@/store/machine-list-reads";
import { useAppState } from "@/store/store-hooks";
import { useQuery } from "@/store/use-query";
import { Text } from "@/ui/text";

interface CardNoteProps {
  readonly machineId: string;
  readonly machineState: MachineState;
  readonly dayTotals: Totals;
}

/** The ongoing breakdown's reason, or today's top loss, or the OEE of the last captured day. */
export function CardNote({ machineId, machineState, dayTotals }: CardNoteProps): ReactElement {
  const { t } = useTranslation();
  const { ongoingBreakdown, currentRecord, productionDay } = machineState;
  const [topLoss] = rankLosses(dayTotals.lossMinByReasonId);
  const reasonId = ongoingBreakdown?.reasonId ?? topLoss?.reasonId;
  const reasonName = useAppState(
    ({ lossReasons }) => lossReasons.find(({ id }) => id === reasonId)?.name,
  );

  if (ongoingBreakdown !== undefined) return <NoteText text={reasonName} />;
  if (currentRecord === undefined) return <NoteText text={t("machines.card.dayUnavailable")} />;
  if (reasonName !== undefined) {
    return <NoteText text={t("machines.card.topLoss", { reasonName })} />;
  }
  if (dayTotals.capturedCount > 0) return <NoteText text={t("machines.card.noLosses")} />;
  return <PreviousDayNote machineId={machineId} productionDay={productionDay} />;
}

interface PreviousDayNoteProps {
  readonly machineId: string;
  readonly productionDay: string;
}

/** Has its own query, so that the list does not wait for a summary. */
function PreviousDayNote({ machineId, productionDay }: PreviousDayNoteProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent, formatRelativeDay } = useFormat();
  const query = useQuery(readPreviousDayOee, { machineId, productionDay });
  if (query.status !== "ready") return <NoteText text={undefined} />;
  if (query.value === null) return <NoteText text={t("machines.card.nothingCaptured")} />;
  const day = formatRelativeDay(query.value.day, productionDay);
  const oee = formatPercent(query.value.oee, 1);
  return <NoteText text={t("machines.card.previousDay", { day, oee })} />;
}

function NoteText({ text }: { readonly text: string | undefined }): ReactElement {
  return (
    <Text variant="small" tone="secondary" numberOfLines={1} style={{ flex: 1 }}>
      {text}
    </Text>
  );
}

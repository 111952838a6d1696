import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "@/i18n/use-format";
import { useLayout } from "@/theme/use-layout";
import { Badge } from "@/ui/badge";
import { Card } from "@/ui/card";
import { ScrollPane } from "@/ui/scroll-pane";

import { BreakdownLink } from "./breakdown-link";
import type { DraftDispatch, DraftState } from "./capture-draft";
import type { CapturePreview } from "./capture-preview";
import { NoteRow } from "./note-row";
import { ReasonRow } from "./reason-row";

interface LossesCardProps {
  readonly state: DraftState;
  readonly dispatch: DraftDispatch;
  readonly preview: CapturePreview;
  /** Fills the remaining height and scrolls the reasons inside the card. */
  readonly isScrollable: boolean;
}

function ExplanationBadge({ preview }: { readonly preview: CapturePreview }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMinutes } = useFormat();
  if (preview.totals.capturedCount === 0) return null;
  if (preview.unexplainedMin === 0) {
    return <Badge tone="success" label={t("capture.losses.allExplained")} />;
  }
  const minutes = formatMinutes(preview.unexplainedMin);
  return <Badge tone="warning" label={t("capture.losses.unexplained", { minutes })} />;
}

export function LossesCard(props: LossesCardProps): ReactElement {
  const { state, dispatch, preview, isScrollable } = props;
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { target, typedText } = state;
  const activeReasonId = target.field === "reason" ? target.reasonId : undefined;
  const { explainedMin, unexplainedMin } = preview;
  const total = explainedMin + unexplainedMin;
  const hasProgress = preview.totals.capturedCount > 0 && total > 0;

  const rows = (
    <>
      {preview.breakdowns.map(({ breakdown, minutes }, index) => (
        <BreakdownLink
          key={breakdown.id}
          breakdown={breakdown}
          minutes={minutes}
          hasDivider={index > 0}
        />
      ))}
      {preview.reasons.map((reasonPreview, index) => {
        const isActive = reasonPreview.reason.id === activeReasonId;
        return (
          <ReasonRow
            key={reasonPreview.reason.id}
            {...reasonPreview}
            isActive={isActive}
            typedText={isActive ? typedText : undefined}
            hasDivider={index + preview.breakdowns.length > 0}
            dispatch={dispatch}
          />
        );
      })}
    </>
  );

  return (
    <Card
      isFlush
      title={isPhone ? undefined : t("capture.losses.title")}
      subtitle={
        hasProgress ? t("capture.losses.explained", { explained: explainedMin, total }) : undefined
      }
      trailing={<ExplanationBadge preview={preview} />}
      style={isScrollable && styles.filling}
    >
      {isScrollable ? <ScrollPane isFlush>{rows}</ScrollPane> : rows}
      <NoteRow note={state.draft.note} dispatch={dispatch} />
    </Card>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 } });

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Breakdown } from "@/domain/day-record";
import { toLocalDay } from "@/domain/time";
import { FailureState } from "@/features/failures/failure-state";
import { useFormat } from "@/i18n/use-format";
import { readBreakdownDetail } from "@/store/breakdown-allocation-reads";
import { useMachine, useNowMs } from "@/store/store-hooks";
import { useLatestValue } from "@/store/use-latest-value";
import { usePhotoFileUri } from "@/store/use-photo-file-uri";
import { useQuery } from "@/store/use-query";
import { useLayout } from "@/theme/use-layout";
import { Card } from "@/ui/card";
import { Divider } from "@/ui/divider";
import { Dot } from "@/ui/dot";
import { SkeletonCard, SkeletonGroup } from "@/ui/skeleton";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { TwoPane } from "@/ui/two-pane";

import { AllocationRows } from "./allocation-rows";
import { BreakdownActions } from "./breakdown-actions";
import { formatBreakdownTimes, formatLogDay } from "./breakdown-display";
import type { BreakdownReference } from "./breakdown-hrefs";
import { OngoingBreakdownNotice } from "./ongoing-breakdown-notice";
import { PhotoGallery } from "./photo-gallery";
import { usePhotoTileSize } from "./use-photo-tile-size";
import { useReasonLabel } from "./use-reason-label";

const PHONE_COLUMN_COUNT = 2;
// Three tiles fit the detail pane of a 1,280 dp tablet.
const TABLET_TILE_SIZE = 184;
const REPORT_PANE_RATIO = 0.6;

interface BreakdownDetailProps {
  readonly reference: BreakdownReference;
  /** Puts the intervals beside the report where the window has room for two panes. */
  readonly isFullWidth?: boolean;
  readonly onDeleted?: () => void;
}

/** The cards of one breakdown, for a scrolling screen or pane. */
export function BreakdownDetail({
  reference,
  isFullWidth = false,
  onDeleted,
}: BreakdownDetailProps): ReactElement {
  const { t } = useTranslation();
  const { machineId, id } = reference;
  const query = useQuery(readBreakdownDetail, { machineId, id }, useNowMs());
  const detail = useLatestValue(query);
  // The user's own deletion must not flash the not-found state before the screen closes.
  const [isDeleting, setIsDeleting] = useState(false);
  const growingStyle = useLayout().hasTwoPanes && styles.growing;
  if (query.status === "failed" && !isDeleting) {
    return <FailureState failure={query.failure} onRetry={query.retry} />;
  }
  if (query.status === "loading" || detail === undefined) {
    return (
      <SkeletonGroup>
        <SkeletonCard rowCount={4} />
        <SkeletonCard rowCount={2} />
      </SkeletonGroup>
    );
  }

  const { breakdown, allocation } = detail;
  const reportCard = (
    <Card style={isFullWidth && growingStyle}>
      <Summary breakdown={breakdown} elapsedMin={allocation.elapsedMin} />
      <Divider />
      <Report breakdown={breakdown} />
      <BreakdownActions
        breakdown={breakdown}
        onDeletingChange={setIsDeleting}
        onDeleted={onDeleted}
      />
    </Card>
  );
  const intervalsCard = (
    <Card title={t("breakdowns.allocation.title")} isFlush style={growingStyle}>
      <AllocationRows allocation={allocation} hasLinks />
    </Card>
  );
  return (
    <>
      {allocation.isOngoing && <OngoingBreakdownNotice machineId={machineId} hasLink={false} />}
      {isFullWidth ? (
        <TwoPane start={reportCard} end={intervalsCard} startRatio={REPORT_PANE_RATIO} />
      ) : (
        <>
          {reportCard}
          {intervalsCard}
        </>
      )}
    </>
  );
}

interface SummaryProps {
  readonly breakdown: Breakdown;
  readonly elapsedMin: number;
}

function Summary({ breakdown, elapsedMin }: SummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = toLocalDay(useNowMs());
  const machine = useMachine(breakdown.machineId);
  const reason = useReasonLabel(breakdown.reasonId);
  const { start, durationMin } = breakdown;
  const times =
    durationMin === null
      ? t("breakdowns.log.since", { start: format.formatTime(start) })
      : formatBreakdownTimes(format, start, durationMin);
  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between" isWrapping>
        <Row gap="sm" style={styles.shrinking}>
          <Dot color={reason.colour} />
          <Text role="heading" variant="title" style={styles.shrinking}>
            {reason.name}
          </Text>
        </Row>
        <Text variant="title" tone={durationMin === null ? "danger" : "primary"} isTabular>
          {format.formatDuration(elapsedMin)}
        </Text>
      </Row>
      <Text tone="secondary" isTabular>
        {[machine?.name, formatLogDay(format, start.slice(0, 10), today), times].join(" · ")}
      </Text>
    </Column>
  );
}

/** The comment, the photos, and who recorded them when. */
function Report({ breakdown }: { readonly breakdown: Breakdown }): ReactElement {
  const { t } = useTranslation();
  const { formatDayTime } = useFormat();
  const tileSize = usePhotoTileSize(PHONE_COLUMN_COUNT, TABLET_TILE_SIZE);
  const getFileUri = usePhotoFileUri();
  const { comment, photoUris, authorInitials, createdAt, updatedAt } = breakdown;
  const time = formatDayTime(createdAt);
  const changeTime = formatDayTime(updatedAt);
  const history = [
    authorInitials === undefined
      ? t("breakdowns.detail.recorded", { time })
      : t("breakdowns.detail.recordedBy", { time, initials: authorInitials }),
    changeTime !== time && t("breakdowns.detail.changed", { time: changeTime }),
  ];
  return (
    <>
      <Text selectable tone={comment === "" ? "secondary" : "primary"}>
        {comment || t("breakdowns.detail.noComment")}
      </Text>
      {photoUris.length > 0 && (
        <PhotoGallery fileUris={photoUris.map(getFileUri)} tileSize={tileSize} />
      )}
      <Text variant="small" tone="secondary">
        {history.filter(Boolean).join(" · ")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 }, growing: { flexGrow: 1 } });

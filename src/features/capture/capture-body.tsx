import PauseIcon from "@hugeicons/core-free-icons/PauseIcon";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { CaptureContext } from "@/domain/capture";
import type { Failure } from "@/domain/failure";
import { useFormat } from "@/i18n/use-format";
import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { useSafeAreaHeight } from "@/theme/use-safe-area-height";
import { Card } from "@/ui/card";
import { EmptyState } from "@/ui/empty-state";
import { ScrollPane } from "@/ui/scroll-pane";
import { SegmentedControl } from "@/ui/segmented-control";
import { Column } from "@/ui/stack";
import { TwoPane } from "@/ui/two-pane";

import type { DraftDispatch, DraftState } from "./capture-draft";
import { EarlyCaptureNotice, FailureNotice, UnreadableProductsNotice } from "./capture-notices";
import type { CapturePreview } from "./capture-preview";
import { DraftKeypad } from "./draft-keypad";
import { LiveFigures } from "./live-figures";
import { LossesCard } from "./losses-card";
import { MinutesSheet } from "./minutes-sheet";
import { NoteRow } from "./note-row";
import { PieceFields } from "./piece-fields";
import { PiecesCard } from "./pieces-card";
import { ProductSelect } from "./product-select";

const MIN_TWO_PANE_HEIGHT = 480;
const MIN_STACKED_HEIGHT = 960;

export type CaptureSection = "pieces" | "losses";

interface CaptureBodyProps {
  readonly captureContext: CaptureContext;
  readonly state: DraftState;
  readonly dispatch: DraftDispatch;
  readonly preview: CapturePreview;
  readonly failures: readonly Failure[];
  /** The visible half of the form on a phone. */
  readonly section: CaptureSection;
  readonly onSectionChange: (section: CaptureSection) => void;
  readonly plannedOffSwitch: ReactNode;
}

/** Tells whether the figures stay in place while a part scrolls. In a low window, all scrolls. */
export function useIsCaptureBodyFixed(): boolean {
  const { isPhone, hasTwoPanes } = useLayout();
  const height = useSafeAreaHeight();
  return isPhone || height >= (hasTwoPanes ? MIN_TWO_PANE_HEIGHT : MIN_STACKED_HEIGHT);
}

export function CaptureBody(props: CaptureBodyProps): ReactElement {
  const { isPhone } = useLayout();
  if (props.state.draft.isPlannedOff) return <PlannedOffBody {...props} />;
  return isPhone ? <PhoneBody {...props} /> : <TabletBody {...props} />;
}

function PlannedOffBody(props: CaptureBodyProps): ReactElement {
  const { state, dispatch, failures, plannedOffSwitch } = props;
  const { t } = useTranslation();
  return (
    <>
      <Card isFlush style={styles.growing}>
        <EmptyState
          icon={PauseIcon}
          title={t("capture.plannedOff.title")}
          message={t("capture.plannedOff.message")}
        />
        <NoteRow note={state.draft.note} dispatch={dispatch} />
      </Card>
      <FailureNotice failures={failures} />
      {plannedOffSwitch}
    </>
  );
}

function TabletBody(props: CaptureBodyProps): ReactElement {
  const { captureContext, state, dispatch, preview, failures, plannedOffSwitch } = props;
  const { hasTwoPanes, isLowTablet } = useLayout();
  const isFixed = useIsCaptureBodyFixed();
  const figures = (
    <LiveFigures preview={preview} targetOeePct={captureContext.machine.targetOeePct} />
  );
  const pieces = <PiecesCard {...props} isFilling={hasTwoPanes && isFixed} />;
  const losses = (
    <>
      <LossesCard state={state} dispatch={dispatch} preview={preview} isScrollable={isFixed} />
      <FailureNotice failures={failures} />
      <EarlyCaptureNotice captureContext={captureContext} />
      <UnreadableProductsNotice captureContext={captureContext} />
      {plannedOffSwitch}
    </>
  );
  if (hasTwoPanes && isLowTablet) {
    return (
      <TwoPane
        start={
          <ScrollPane>
            {figures}
            {pieces}
          </ScrollPane>
        }
        end={losses}
      />
    );
  }
  return (
    <>
      {figures}
      {hasTwoPanes && <TwoPane start={pieces} end={losses} startRatio={0.4} />}
      {!hasTwoPanes && pieces}
      {!hasTwoPanes && losses}
    </>
  );
}

function useLossesLabel({ unexplainedMin, lossMin }: CapturePreview): string {
  const { t } = useTranslation();
  const { formatMinutes } = useFormat();
  if (unexplainedMin > 0) {
    return t("capture.losses.tabUnexplained", { minutes: formatMinutes(unexplainedMin) });
  }
  if (lossMin === 0) return t("capture.losses.tab");
  return t("capture.losses.tabTotal", { minutes: formatMinutes(lossMin) });
}

function PhoneBody(props: CaptureBodyProps): ReactElement {
  const { captureContext, state, dispatch, preview, failures, section, onSectionChange } = props;
  const { t } = useTranslation();
  const sections = [
    { value: "pieces", label: t("capture.pieces.title") },
    { value: "losses", label: useLossesLabel(preview) },
  ] as const;
  return (
    <Column flex={1} gap="sm" style={styles.phoneBody}>
      <LiveFigures preview={preview} targetOeePct={captureContext.machine.targetOeePct} />
      <SegmentedControl
        label={t("capture.section")}
        options={sections}
        value={section}
        onChange={onSectionChange}
      />
      {section === "pieces" ? (
        <ScrollPane contentStyle={styles.phonePieces}>
          <ProductSelect {...props} variant="header" />
          <PieceFields {...props} />
          <Card isFlush style={styles.phoneKeypad}>
            <DraftKeypad
              target={state.target}
              dispatch={dispatch}
              isCompact
              onPiecesDone={() => onSectionChange("losses")}
            />
          </Card>
          <EarlyCaptureNotice captureContext={captureContext} />
          <UnreadableProductsNotice captureContext={captureContext} />
          {props.plannedOffSwitch}
        </ScrollPane>
      ) : (
        <LossesCard state={state} dispatch={dispatch} preview={preview} isScrollable />
      )}
      <FailureNotice failures={failures} />
      <MinutesSheet {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1, flexShrink: 1 },
  // A small phone needs this part of the page margin for the last row of keys.
  phoneBody: { marginBottom: -spacing.sm },
  phoneKeypad: { flexGrow: 1, padding: spacing.xs },
  phonePieces: { gap: spacing.sm },
});

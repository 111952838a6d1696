import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { Sheet } from "@/ui/sheet";
import { Row } from "@/ui/stack";

import { type DraftDispatch, type DraftState, getTargetText } from "./capture-draft";
import type { CapturePreview } from "./capture-preview";
import { DraftKeypad } from "./draft-keypad";
import { NumberDisplay } from "./number-display";

interface MinutesSheetProps {
  readonly state: DraftState;
  readonly dispatch: DraftDispatch;
  readonly preview: CapturePreview;
}

/** Brings the keypad to a reason on a phone, where the two are not visible together. */
export function MinutesSheet({ state, dispatch, preview }: MinutesSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMinutes } = useFormat();
  const { describeField } = useFailureText();
  const { target } = state;
  if (target.field !== "reason") return null;
  const reason = preview.reasons.find((item) => item.reason.id === target.reasonId)?.reason;
  const minutes = formatMinutes(target.breakdownMin);
  return (
    <Sheet
      isOpen
      title={reason?.name ?? ""}
      onClose={() => dispatch({ type: "focus", target: { field: "goodPcs" } })}
    >
      <Row>
        <NumberDisplay
          label={t("capture.losses.minutes")}
          value={Number(getTargetText(state))}
          caption={target.breakdownMin > 0 ? t("capture.losses.fromBreakdown", { minutes }) : ""}
          error={describeField(preview.failures, "losses")}
          isActive
          onPress={() => dispatch({ type: "focus", target })}
        />
      </Row>
      <DraftKeypad target={target} dispatch={dispatch} />
    </Sheet>
  );
}

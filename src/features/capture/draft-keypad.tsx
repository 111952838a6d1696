import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Keypad } from "@/ui/keypad";

import type { DraftDispatch, KeypadTarget } from "./capture-draft";

interface DraftKeypadProps {
  readonly target: KeypadTarget;
  readonly dispatch: DraftDispatch;
  /** Called for "Next" in the last piece field. */
  readonly onPiecesDone?: () => void;
  readonly isCompact?: boolean;
}

export function DraftKeypad(props: DraftKeypadProps): ReactElement {
  const { target, dispatch, onPiecesDone, isCompact } = props;
  const { t } = useTranslation();

  function focusNextField(): void {
    const field = target.field === "goodPcs" ? "scrapPcs" : "goodPcs";
    dispatch({ type: "focus", target: { field } });
    if (target.field === "scrapPcs") onPiecesDone?.();
  }

  return (
    <Keypad
      onDigit={(digit) => dispatch({ type: "typeDigit", digit })}
      onBackspace={() => dispatch({ type: "deleteDigit" })}
      onClear={() => dispatch({ type: "clearTarget" })}
      actionKey={{
        label: target.field === "reason" ? t("common.done") : t("common.next"),
        onPress: focusNextField,
      }}
      isCompact={isCompact}
      style={styles.keypad}
    />
  );
}

const styles = StyleSheet.create({ keypad: { flexGrow: 1 } });

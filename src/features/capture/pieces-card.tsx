import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { CaptureContext } from "@/domain/capture";
import { useLayout } from "@/theme/use-layout";
import { Card } from "@/ui/card";
import { Column, Row } from "@/ui/stack";

import { DraftKeypad } from "./draft-keypad";
import { PieceFields, type PieceFieldsProps } from "./piece-fields";
import { ProductSelect } from "./product-select";

interface PiecesCardProps extends PieceFieldsProps {
  readonly captureContext: CaptureContext;
  /** Whether the keys grow to fill the pane's height. */
  readonly isFilling: boolean;
}

export function PiecesCard(props: PiecesCardProps): ReactElement {
  const { t } = useTranslation();
  const { hasTwoPanes, isLowTablet } = useLayout();
  const keypad = <DraftKeypad target={props.state.target} dispatch={props.dispatch} />;
  return (
    <Card
      title={t("capture.pieces.title")}
      trailing={<ProductSelect {...props} variant="card" />}
      style={props.isFilling && styles.growing}
    >
      {hasTwoPanes && !isLowTablet ? (
        <>
          <PieceFields {...props} />
          {keypad}
        </>
      ) : (
        <Row gap="lg" align="stretch" style={styles.growing}>
          <PieceFields {...props} isStacked />
          <Column flex={isLowTablet ? 1.5 : 2}>{keypad}</Column>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });

import type { ReactElement } from "react";

import { getTargetPcs, type Totals } from "@/domain/totals";
import { spacing } from "@/theme/tokens";
import { FigureTiles } from "@/ui/figure-tiles";
import { OeeInfoButton } from "@/ui/oee-info-button";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";

import { getGoodPiecesTile, getLostTimeTile, listOeeTiles } from "./evaluation-tiles";
import { useDisplayContext } from "./use-display-context";

interface BucketFiguresProps {
  readonly totals: Totals;
  readonly targetOeePct: number;
}

export function BucketFigures({ totals, targetOeePct }: BucketFiguresProps): ReactElement {
  const display = useDisplayContext();
  const [oeeTile, ...factorTiles] = listOeeTiles({ totals, targetOeePct }, display);
  const piecesTile = getGoodPiecesTile(totals.goodPcs, getTargetPcs(totals, targetOeePct), display);
  return (
    <>
      <FigureTiles
        columnCount={2}
        tiles={[oeeTile, piecesTile, ...factorTiles, getLostTimeTile(totals, display)]}
      />
      <Row style={{ marginVertical: -spacing.lg }}>
        <Text variant="caption" tone="secondary" style={{ flex: 1 }}>
          {`${oeeTile.label} = ${factorTiles.map(({ label }) => label).join(" × ")}`}
        </Text>
        <OeeInfoButton />
      </Row>
    </>
  );
}

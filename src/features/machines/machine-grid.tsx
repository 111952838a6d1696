import Archive02Icon from "@hugeicons/core-free-icons/Archive02Icon";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Machine } from "@/domain/machine";
import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { FLOATING_ACTION_CLEARANCE } from "@/ui/screen";
import { Row } from "@/ui/stack";

import { AddMachineTile } from "./add-machine-tile";
import { MachineCard } from "./machine-card";
import { MachineListHeader } from "./machine-list-header";

/** The window width that one column needs, its share of the rail and the margins included. */
const MIN_COLUMN_WIDTH = 390;
const ADD_TILE = "addTile";

interface MachineGridProps {
  readonly machines: readonly Machine[];
  readonly hasArchivedMachines: boolean;
}

export function MachineGrid({ machines, hasArchivedMachines }: MachineGridProps): ReactElement {
  const { textWidth, isPhone } = useLayout();
  const columnCount = Math.max(1, Math.floor(textWidth / MIN_COLUMN_WIDTH));
  const hasFreeCell = machines.length % columnCount !== 0;
  const cells: readonly (Machine | typeof ADD_TILE)[] = hasFreeCell
    ? [...machines, ADD_TILE]
    : machines;
  return (
    <View style={styles.grid}>
      <FlashList
        data={cells}
        numColumns={columnCount}
        keyExtractor={(cell) => (cell === ADD_TILE ? cell : cell.id)}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            {item === ADD_TILE ? <AddMachineTile /> : <MachineCard machine={item} />}
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={MachineListHeader}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={hasArchivedMachines ? ArchiveLink : undefined}
        contentContainerStyle={{ paddingBottom: isPhone ? FLOATING_ACTION_CLEARANCE : spacing.sm }}
      />
    </View>
  );
}

function ArchiveLink(): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  // On a phone, the floating button occupies the right half.
  return (
    <Row justify={isPhone ? "flex-start" : "center"}>
      <Button
        variant="ghost"
        icon={Archive02Icon}
        label={t("machines.archive.title")}
        onPress={() => router.push("/archive")}
      />
    </Row>
  );
}

// FlashList has no column gap, so each cell has half of it and the grid takes the outer halves back.
const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -spacing.sm },
  header: { paddingHorizontal: spacing.sm },
  cell: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
});

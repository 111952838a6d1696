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

import { MachineCard } from "./machine-card";
import { MachineListHeader } from "./machine-list-header";

/** The window width that one column needs, its share of the rail and the margins included. */
const MIN_COLUMN_WIDTH = 390;

interface MachineGridProps {
  readonly machines: readonly Machine[];
  readonly hasArchivedMachines: boolean;
}

export function MachineGrid({ machines, hasArchivedMachines }: MachineGridProps): ReactElement {
  const { width, isPhone } = useLayout();
  return (
    <View style={styles.grid}>
      <FlashList
        data={machines}
        numColumns={Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <MachineCard machine={item} />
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
  return (
    <Row justify="center">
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

import { type ReactElement, useState } from "react";

import { BackupReminder } from "@/features/backup/backup-reminder";
import { StorageNotices } from "@/features/failures/storage-notices";
import { PlantTiles } from "@/features/plant/plant-tiles";
import { spacing } from "@/theme/tokens";
import { Column } from "@/ui/stack";

/** Scrolls with the cards. It has no margin while all of its children render nothing. */
export function MachineListHeader(): ReactElement {
  const [hasContent, setHasContent] = useState(false);
  return (
    <Column
      gap="lg"
      onLayout={({ nativeEvent }) => setHasContent(nativeEvent.layout.height > 0)}
      style={hasContent && { marginBottom: spacing.lg }}
    >
      <StorageNotices />
      <BackupReminder />
      <PlantTiles />
    </Column>
  );
}

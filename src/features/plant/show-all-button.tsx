import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/button";
import { Divider } from "@/ui/divider";

interface ShowAllButtonProps {
  readonly count: number;
  readonly isExpanded: boolean;
  readonly onChange: (isExpanded: boolean) => void;
}

/** The last row of a flush card that shows only its first items. */
export function ShowAllButton({ count, isExpanded, onChange }: ShowAllButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <Button
        variant="ghost"
        label={isExpanded ? t("plant.showFewer") : t("plant.showAll", { count })}
        onPress={() => onChange(!isExpanded)}
      />
    </>
  );
}

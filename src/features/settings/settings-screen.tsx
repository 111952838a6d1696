import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StorageNotices } from "@/features/failures/storage-notices";
import { Screen } from "@/ui/screen";
import { TwoPane } from "@/ui/two-pane";

import { AboutCard } from "./about-card";
import { DataCard } from "./data-card";
import { DisplayCard } from "./display-card";
import { PlantCard } from "./plant-card";
import { StorageCard } from "./storage-card";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("shell.tabs.settings")}>
      <StorageNotices hasSettingsLink={false} />
      <TwoPane
        start={
          <>
            <DisplayCard />
            <DataCard />
          </>
        }
        end={
          <>
            <PlantCard />
            <StorageCard />
            <AboutCard />
          </>
        }
      />
    </Screen>
  );
}

import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppState } from "@/store/store-hooks";
import { Notice } from "@/ui/notice";

import { describeStoredValue } from "./describe-failure";
import { useDescriptionContext } from "./use-failure-text";

const MAX_NAMED_VALUE_COUNT = 5;

interface StorageNoticesProps {
  readonly hasSettingsLink?: boolean;
}

/** Reports full storage and unreadable values. Renders nothing while storage is healthy. */
export function StorageNotices({ hasSettingsLink = true }: StorageNoticesProps): ReactElement {
  const { t } = useTranslation();
  const context = useDescriptionContext();
  const isStorageFull = useAppState((state) => state.isStorageFull);
  const unreadableKeys = useAppState((state) => state.unreadableKeys);
  const names = unreadableKeys
    .slice(0, MAX_NAMED_VALUE_COUNT)
    .map((key) => describeStoredValue(key, context));
  if (unreadableKeys.length > MAX_NAMED_VALUE_COUNT) names.push("…");
  const settingsLink = {
    label: t("shell.tabs.settings"),
    onPress: () => router.navigate("/settings"),
  };
  return (
    <>
      {isStorageFull && (
        <Notice
          tone="danger"
          title={t("shell.storageFull.title")}
          message={t("shell.storageFull.message")}
        />
      )}
      {names.length > 0 && (
        <Notice
          tone="warning"
          title={t("shell.unreadable.title", { count: unreadableKeys.length })}
          message={t("shell.unreadable.message", { names: names.join("; ") })}
          action={hasSettingsLink ? settingsLink : undefined}
        />
      )}
    </>
  );
}

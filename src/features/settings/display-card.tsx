import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Failure } from "@/domain/failure";
import type { Settings } from "@/domain/settings";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { updateSettings } from "@/store/settings-commands";
import { useAppState, useAppStore } from "@/store/store-hooks";
import { Card } from "@/ui/card";
import { Field } from "@/ui/field";
import { Notice } from "@/ui/notice";
import { SegmentedControl } from "@/ui/segmented-control";
import { SwitchRow } from "@/ui/switch-row";
import { useHaptic } from "@/ui/use-haptic";

// Each language is named in itself, so that it can be found from the other one.
const LANGUAGE_OPTIONS = [
  { value: "en", label: "English" },
  { value: "de", label: "Deutsch" },
] as const;

const THEMES = ["system", "light", "dark"] as const;

export function DisplayCard(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const store = useAppStore();
  const playHaptic = useHaptic();
  const { describeFailure } = useFailureText();
  const settings = useAppState((state) => state.settings);
  const [failure, setFailure] = useState<Failure>();

  async function saveSettings(changes: Partial<Settings>): Promise<void> {
    const result = await updateSettings(store, changes);
    if (!result.ok) playHaptic("error");
    setFailure(result.ok ? undefined : result.failure);
  }

  return (
    <Card title={t("settings.display")}>
      <Field label={t("settings.language")}>
        <SegmentedControl
          label={t("settings.language")}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => void saveSettings({ language: value })}
        />
      </Field>
      <Field label={t("settings.theme")}>
        <SegmentedControl
          label={t("settings.theme")}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => void saveSettings({ theme })}
        />
      </Field>
      <SwitchRow
        label={t("settings.keepAwake.title")}
        description={t("settings.keepAwake.description")}
        value={settings.keepAwake}
        onChange={(keepAwake) => void saveSettings({ keepAwake })}
      />
      {failure !== undefined && <Notice tone="danger" message={describeFailure(failure)} />}
    </Card>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeStoredValue } from "@/features/failures/describe-failure";
import { useDescriptionContext, useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { Divider } from "@/ui/divider";
import { Meter } from "@/ui/meter";
import { Notice } from "@/ui/notice";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

import type { CsvExport } from "./create-csv-export";
import type { ExportState } from "./use-csv-export";

const MAX_NAMED_VALUE_COUNT = 20;

/** The progress or outcome, for the top of a flush card. */
export function ExportStatus({ state }: { readonly state: ExportState }): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { describeFailure } = useFailureText();
  switch (state.status) {
    case "idle":
      return null;
    case "running":
      return (
        <>
          <Column gap="sm" padding="lg">
            <Row justify="space-between">
              <Text weight="medium">{t("export.running")}</Text>
              <Text isTabular>{formatPercent(state.percent / 100, 0)}</Text>
            </Row>
            <Meter ratio={state.percent / 100} label={t("export.running")} />
          </Column>
          <Divider />
        </>
      );
    case "failed":
      return (
        <Notice
          tone="danger"
          title={t("export.failed")}
          message={describeFailure(state.failure)}
          isFlush
        />
      );
    case "finished":
      return <ResultNotice result={state.result} />;
  }
}

function ResultNotice({ result }: { readonly result: CsvExport }): ReactElement {
  const { t } = useTranslation();
  const context = useDescriptionContext();
  const { files, unreadableKeys } = result;
  if (unreadableKeys.length > 0) {
    const names = unreadableKeys
      .slice(0, MAX_NAMED_VALUE_COUNT)
      .map((key) => describeStoredValue(key, context));
    if (unreadableKeys.length > MAX_NAMED_VALUE_COUNT) names.push("…");
    const title = t("export.unreadable", { count: unreadableKeys.length });
    return <Notice tone="warning" title={title} message={names.join("; ")} isFlush />;
  }
  if (files.every(({ rowCount }) => rowCount === 0)) {
    return <Notice tone="info" message={t("export.nothingFound")} isFlush />;
  }
  return <Notice tone="success" message={t("export.ready")} isFlush />;
}

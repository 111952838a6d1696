import Share08Icon from "@hugeicons/core-free-icons/Share08Icon";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { useServices } from "@/platform/services-context";
import type { ReportFailure } from "@/store/report-commands";
import { useAppStore } from "@/store/store-hooks";
import { Button, type ButtonVariant } from "@/ui/button";
import { useConfirm } from "@/ui/use-confirm";
import { useHaptic } from "@/ui/use-haptic";
import { useSubmit } from "@/ui/use-submit";

import type { ReportRequest } from "./report";
import { shareReport } from "./share-report";

interface ReportButtonProps {
  readonly request: ReportRequest;
  readonly variant: ButtonVariant;
  readonly isDisabled: boolean;
}

export function ReportButton({ request, variant, isDisabled }: ReportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { describeFailure } = useFailureText();
  const store = useAppStore();
  const services = useServices();
  const confirm = useConfirm();
  const playHaptic = useHaptic();
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function describeReportFailure(failure: ReportFailure): string {
    switch (failure.code) {
      case "emptyPeriod":
      case "storageFull":
      case "printFailed":
      case "shareFailed":
        return t(`report.failure.${failure.code}`);
      default:
        return describeFailure(failure);
    }
  }

  function confirmRetry(failure: ReportFailure): Promise<boolean> {
    playHaptic("error");
    return confirm({
      title: t("report.failure.title"),
      message: describeReportFailure(failure),
      confirmLabel: t("common.retry"),
      cancelLabel: t("common.close"),
    });
  }

  const { submit, isSubmitting } = useSubmit(async () => {
    const controller = new AbortController();
    controllerRef.current = controller;
    const options = { services, language, signal: controller.signal };
    let result = await shareReport(store, request, options);
    while (!result.ok && !controller.signal.aborted && (await confirmRetry(result.failure))) {
      result = await shareReport(store, request, options);
    }
  });

  return (
    <Button
      label={t("report.button")}
      icon={Share08Icon}
      variant={variant}
      isBusy={isSubmitting}
      isDisabled={isDisabled}
      onPress={submit}
    />
  );
}

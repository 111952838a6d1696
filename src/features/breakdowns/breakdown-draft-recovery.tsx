import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { recoverBreakdownDraft } from "@/store/breakdown-draft";
import { useAppStore } from "@/store/store-hooks";
import { useToast } from "@/ui/toast";

import { getBreakdownEditHref, getNewBreakdownHref } from "./breakdown-hrefs";

/** Reopens the breakdown form, above its dashboard, if the process ended during a photo pick. */
export function BreakdownDraftRecovery(): null {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();

  const reopenForm = useEffectEvent(async () => {
    const draft = await recoverBreakdownDraft(store);
    if (draft === undefined) return;
    const { machineId } = draft;
    router.push({ pathname: "/machines/[machineId]", params: { machineId } });
    router.push(draft.isNew ? getNewBreakdownHref(machineId) : getBreakdownEditHref(draft));
    showToast(t("breakdowns.form.recovered"), "info");
  });

  useEffect(() => {
    void reopenForm();
  }, []);
  return null;
}

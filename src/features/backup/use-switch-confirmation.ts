import { router } from "expo-router";

import { useDeviceLanguage } from "@/features/shell/app-providers";
import { getTranslator } from "@/i18n/translator";
import { useAppStore } from "@/store/store-hooks";
import { useToast } from "@/ui/toast";

type ConfirmationKey = "backup.restore.done" | "backup.deleteAll.done";

/** Opens the machine list with a toast. It works after the switch has unmounted the caller. */
export function useSwitchConfirmation(): (key: ConfirmationKey) => void {
  const store = useAppStore();
  const showToast = useToast();
  const deviceLanguage = useDeviceLanguage();
  return (key) => {
    // The new data brings its own language.
    const { language = deviceLanguage } = store.state.getState().settings;
    router.dismissTo("/");
    showToast(getTranslator(language)(key));
  };
}

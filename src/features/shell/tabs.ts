import ChartColumnIcon from "@hugeicons/core-free-icons/ChartColumnIcon";
import Factory01Icon from "@hugeicons/core-free-icons/Factory01Icon";
import Settings01Icon from "@hugeicons/core-free-icons/Settings01Icon";
import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import Wrench01Icon from "@hugeicons/core-free-icons/Wrench01Icon";

/** In display order. */
export const tabs = [
  { routeName: "index", labelKey: "shell.tabs.machines", icon: Factory01Icon },
  { routeName: "evaluation", labelKey: "shell.tabs.evaluation", icon: ChartColumnIcon },
  { routeName: "breakdowns", labelKey: "shell.tabs.breakdowns", icon: Wrench01Icon },
  { routeName: "actions", labelKey: "shell.tabs.actions", icon: Task01Icon },
  { routeName: "settings", labelKey: "shell.tabs.settings", icon: Settings01Icon },
] as const;

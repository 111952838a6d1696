import type { Href } from "expo-router";

import type { ActionReference } from "@/store/action-commands";

export function getActionHref({ machineId, id }: ActionReference): Href {
  return {
    pathname: "/machines/[machineId]/actions/[actionId]",
    params: { machineId, actionId: id },
  };
}

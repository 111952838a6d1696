import type { Href } from "expo-router";

export interface BreakdownReference {
  readonly machineId: string;
  readonly id: string;
}

export function getBreakdownHref({ machineId, id }: BreakdownReference): Href {
  return {
    pathname: "/machines/[machineId]/breakdowns/[breakdownId]",
    params: { machineId, breakdownId: id },
  };
}

export function getBreakdownEditHref({ machineId, id }: BreakdownReference): Href {
  return {
    pathname: "/machines/[machineId]/breakdowns/[breakdownId]/edit",
    params: { machineId, breakdownId: id },
  };
}

/** With `origin` "log", saving returns to the log that opened the form instead of opening one. */
export function getNewBreakdownHref(machineId: string, origin?: "log"): Href {
  return {
    pathname: "/machines/[machineId]/breakdowns/new",
    params: origin === undefined ? { machineId } : { machineId, origin },
  };
}

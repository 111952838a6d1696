import { isValidDay } from "@/domain/time";

/** A link can omit a param, repeat it or give it any text. */
export type RawParams = Readonly<Record<string, string | string[] | undefined>>;

export function parseTextParam(param: RawParams[string]): string | undefined {
  return typeof param === "string" && param !== "" ? param : undefined;
}

export function parseDayParam(param: RawParams[string]): string | undefined {
  return typeof param === "string" && isValidDay(param) ? param : undefined;
}

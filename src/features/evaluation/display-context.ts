import type { TFunction } from "i18next";

import type { Format } from "@/i18n/format";
import type { Colors } from "@/theme/colors";

/** What turns figures into texts and shapes, on screen and in the report. */
export interface DisplayContext {
  readonly t: TFunction;
  readonly format: Format;
  readonly colors: Colors;
}

import type { TextContext } from "@/i18n/format";
import type { Colors } from "@/theme/colors";

/** What turns figures into texts and shapes, on screen and in the report. */
export interface DisplayContext extends TextContext {
  readonly colors: Colors;
}

import * as Schema from "effect/Schema";

import { Instant } from "./field-schemas";

export const Settings = Schema.Struct({
  /** Absent until the user chooses one; the app then follows the device. */
  language: Schema.optional(Schema.Literals(["en", "de"])),
  theme: Schema.Literals(["system", "light", "dark"]),
  keepAwake: Schema.Boolean,
  lastBackupAt: Schema.optional(Instant),
});
export type Settings = typeof Settings.Type;

export const DEFAULT_SETTINGS: Settings = { theme: "system", keepAwake: false };

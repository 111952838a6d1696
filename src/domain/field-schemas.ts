import * as Schema from "effect/Schema";

import { MAX_CYCLE_SEC, MAX_PIECE_COUNT, MIN_CYCLE_SEC } from "./limits";
import { DAY_PATTERN, TIME_PATTERN } from "./time";

const INSTANT_PATTERN =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(Z|[+-][01]\d:[0-5]\d)$/;

export const ID_PATTERN = /^[A-Za-z0-9-]{1,64}$/;

/** An id that is safe inside a storage key and a file path. */
export const Id = Schema.String.check(Schema.isPattern(ID_PATTERN));
export const Day = Schema.String.check(Schema.isPattern(DAY_PATTERN));
export const Time = Schema.String.check(Schema.isPattern(TIME_PATTERN));
export const Instant = Schema.String.check(Schema.isPattern(INSTANT_PATTERN));
export const Minutes = Schema.Number.check(Schema.isBetween({ minimum: 0, maximum: 1e9 }));
export const Percent = Schema.Number.check(Schema.isBetween({ minimum: 0, maximum: 100 }));
export const PieceCount = Schema.Int.check(
  Schema.isBetween({ minimum: 0, maximum: MAX_PIECE_COUNT }),
);
export const CycleSec = Schema.Number.check(
  Schema.isBetween({ minimum: MIN_CYCLE_SEC, maximum: MAX_CYCLE_SEC }),
);

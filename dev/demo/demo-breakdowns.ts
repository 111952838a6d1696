import type { BreakdownPhoto } from "@/domain/breakdown-form-values";
import { addDays, listMonths, MINUTE_MS, toEpochMs, toLocalDay } from "@/domain/time";
import { sortByStart } from "@/domain/time-range";
import { readBreakdownLog } from "@/storage/month-values";
import type { AppStore } from "@/store/app-store";
import { saveBreakdown } from "@/store/breakdown-commands";
import { runQuery } from "@/store/run-command";

import { writeDemoPicture } from "./demo-pictures";
import { assertSuccess } from "./seed-history";

const ONGOING_MIN = 47;
const ILLUSTRATED_COUNT_PER_MACHINE = 2;

async function createPhotos(
  store: AppStore,
  firstIndex: number,
  count: number,
): Promise<BreakdownPhoto[]> {
  const photos: BreakdownPhoto[] = [];
  for (let index = firstIndex; index < firstIndex + count; index += 1) {
    photos.push({ kind: "new", uri: await writeDemoPicture(store.services.cacheFiles, index) });
  }
  return photos;
}

/** Adds pictures to each machine's latest breakdowns. */
export async function seedBreakdownPictures(store: AppStore, nowMs: number): Promise<void> {
  const today = toLocalDay(nowMs);
  const months = listMonths(addDays(today, -31), today);
  for (const [machineIndex, { id }] of store.state.getState().machines.entries()) {
    const log = assertSuccess(
      await runQuery(store, ({ repository }) => readBreakdownLog(repository, id, months)),
    );
    const latest = sortByStart(log.breakdowns).slice(-ILLUSTRATED_COUNT_PER_MACHINE);
    for (const [index, breakdown] of latest.entries()) {
      const input = {
        ...breakdown,
        startMs: toEpochMs(breakdown.start),
        authorInitials: breakdown.authorInitials ?? "",
        photos: await createPhotos(store, machineIndex + index, 1 + ((machineIndex + index) % 3)),
      };
      assertSuccess(await saveBreakdown(store, input, { isNew: false }));
    }
  }
}

export async function seedOngoingBreakdown(
  store: AppStore,
  machineId: string,
  nowMs: number,
): Promise<void> {
  const input = {
    id: "ongoing-breakdown",
    machineId,
    reasonId: `${machineId}-tool`,
    startMs: nowMs - ONGOING_MIN * MINUTE_MS,
    durationMin: null,
    comment: "The 8.5 mm drill broke off in the part. The tool shop is bringing a new holder.",
    authorInitials: "MK",
    photos: await createPhotos(store, 0, 2),
  };
  assertSuccess(await saveBreakdown(store, input, { isNew: true, isSameStop: false }));
}

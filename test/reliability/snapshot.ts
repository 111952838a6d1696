import type { FakeServices } from "../support/fake-services";
import { listPhotoPaths } from "../support/stored-data";

const ABSENT_TEXTS = ["null", '{"machineIds":[],"photoUris":[]}'];

/** Every stored value and photo path. A tombstone and an empty cleanup list count as absent. */
export function takeSnapshot(services: FakeServices): Record<string, string> {
  const snapshot: Record<string, string> = { photos: listPhotoPaths(services).join() };
  for (const [databaseName, { values }] of services.databases) {
    for (const [key, text] of values) {
      if (!ABSENT_TEXTS.includes(text)) snapshot[`${databaseName}/${key}`] = text;
    }
  }
  return snapshot;
}

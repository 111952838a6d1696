import { createHash } from "node:crypto";

import type { Crypto } from "@/platform/services";

/** Ids are "id-1", "id-2" and so on. Hashes are real, because expo-crypto's mock returns "". */
export function createFakeCrypto(): Crypto {
  let idCount = 0;
  return {
    createId() {
      idCount += 1;
      return `id-${idCount}`;
    },
    hashSha256: async (text) => createHash("sha256").update(text).digest("hex"),
  };
}

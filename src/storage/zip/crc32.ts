const POLYNOMIAL = 0xedb88320;

const CRC_BY_BYTE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit += 1) crc = crc & 1 ? POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

/** The checksum of the zip format. fflate does not export its own. */
export function calculateCrc32(bytes: Uint8Array): number {
  // Local variables and an index loop are measurably faster in an interpreter such as Hermes.
  const table = CRC_BY_BYTE;
  const { length } = bytes;
  let crc = -1;
  for (let index = 0; index < length; index += 1) {
    crc = (table[(crc ^ (bytes[index] ?? 0)) & 0xff] ?? 0) ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}

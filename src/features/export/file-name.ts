const MAX_SEGMENT_LENGTH = 40;

const TRANSLITERATIONS: Readonly<Record<string, string>> = { ä: "ae", ö: "oe", ü: "ue", ß: "ss" };

/** Keeps only a–z, 0–9 and "-", which every file system and mail client accepts. */
function toFileNameSegment(text: string): string {
  return text
    .toLowerCase()
    .replaceAll(/[äöüß]/g, (letter) => TRANSLITERATIONS[letter] ?? "")
    .normalize("NFD")
    .replaceAll(/[\u0300-\u036F]/g, "")
    .replaceAll(/[^a-z0-9]+/g, "-")
    .slice(0, MAX_SEGMENT_LENGTH)
    .replaceAll(/^-|-$/g, "");
}

/** Joins `parts` with "_" after the app's name. A part without a usable character is left out. */
export function buildFileName(parts: readonly string[], extension: string): string {
  const segments = parts.map(toFileNameSegment).filter((segment) => segment !== "");
  return `${["taktlog", ...segments].join("_")}.${extension}`;
}

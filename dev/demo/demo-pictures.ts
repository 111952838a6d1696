import { strToU8 } from "fflate";

import type { FileStorage } from "@/storage/file-storage";

const HOUSING_COLORS = ["#35566F", "#3F6654", "#6B5B45", "#55506E"];

const GEARS = `
  <g fill="none" stroke="url(#steel)">
    <circle cx="450" cy="480" r="260" stroke-width="70" stroke-dasharray="42 40"/>
    <circle cx="450" cy="480" r="150" stroke-width="170"/>
    <circle cx="860" cy="330" r="160" stroke-width="60" stroke-dasharray="36 36"/>
    <circle cx="860" cy="330" r="90" stroke-width="100"/>
  </g>
  <circle cx="700" cy="400" r="110" fill="none" stroke="#F59E0B" stroke-width="12"/>`;

const CONVEYOR = `
  <rect x="0" y="540" width="1200" height="120" fill="#1F2326"/>
  <path d="M0 600H1200" stroke="#9AA3AB" stroke-width="80" stroke-dasharray="0 130" stroke-linecap="round"/>
  <g fill="url(#steel)">
    <rect x="90" y="400" width="220" height="130" rx="14"/>
    <rect x="380" y="400" width="220" height="130" rx="14"/>
    <rect x="620" y="340" width="220" height="130" rx="14" transform="rotate(-24 730 405)"/>
    <rect x="880" y="120" width="90" height="410"/>
  </g>
  <circle cx="770" cy="390" r="190" fill="none" stroke="#F59E0B" stroke-width="12"/>`;

const DRILL = `
  <rect x="440" y="0" width="320" height="260" rx="24" fill="#23272B"/>
  <path d="M540 260h120v300l-40-30-30 46-50-36z" fill="url(#steel)"/>
  <path d="M540 330l120-50M540 420l120-50M540 510l120-50" stroke="#4A5158" stroke-width="18"/>
  <rect x="160" y="700" width="880" height="200" fill="url(#steel)"/>
  <circle cx="600" cy="560" r="120" fill="none" stroke="#F59E0B" stroke-width="12"/>`;

const SUBJECTS = [DRILL, CONVEYOR, GEARS];

/** Writes an SVG drawing in place of a photo and returns its URI. Image views detect the format. */
export async function writeDemoPicture(cacheFiles: FileStorage, index: number): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 1200 900">
    <linearGradient id="housing" x2="1" y2="1">
      <stop stop-color="${HOUSING_COLORS[index % HOUSING_COLORS.length]}"/><stop offset="1" stop-color="#15181B"/>
    </linearGradient>
    <linearGradient id="steel" x2="1" y2="1">
      <stop stop-color="#E2E6EA"/><stop offset="1" stop-color="#7C858D"/>
    </linearGradient>
    <rect width="1200" height="900" fill="url(#housing)"/>${SUBJECTS[index % SUBJECTS.length]}
  </svg>`;
  const path = `demo/picture-${index}.svg`;
  const writer = await cacheFiles.openWriter(path);
  await writer.write(strToU8(svg));
  await writer.close();
  return cacheFiles.getUri(path);
}

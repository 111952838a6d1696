import type { PhotoPicker } from "@/platform/services";

const WIDTH_PX = 1200;
const HEIGHT_PX = 900;
const HOUSING_COLORS = ["#35566F", "#3F6654", "#6B5B45", "#55506E", "#6E4646"];

let photoCount = 0;

function drawGear(context: CanvasRenderingContext2D, x: number, y: number, radius: number): void {
  const steel = context.createLinearGradient(x - radius, y - radius, x + radius, y + radius);
  steel.addColorStop(0, "#E2E6EA");
  steel.addColorStop(1, "#7C858D");
  context.fillStyle = steel;

  // Each tooth has two outer and two inner vertices.
  const vertexCount = 4 * Math.round(radius / 14);
  context.beginPath();
  for (let index = 0; index < vertexCount; index += 1) {
    const angle = (2 * Math.PI * index) / vertexCount;
    const distance = index % 4 < 2 ? radius : radius - 36;
    context.lineTo(x + distance * Math.cos(angle), y + distance * Math.sin(angle));
  }
  context.fill();

  context.fillStyle = "#23272B";
  context.beginPath();
  context.arc(x, y, radius / 4, 0, 2 * Math.PI);
  context.fill();
}

/** Returns a JPEG data URI, which stays valid after a reload. */
function drawPhoto(housingColor: string): string {
  const canvas = document.createElement("canvas");
  canvas.width = WIDTH_PX;
  canvas.height = HEIGHT_PX;
  const context = canvas.getContext("2d");
  if (context === null) throw new Error("The browser provides no 2D canvas context");

  const housing = context.createLinearGradient(0, 0, WIDTH_PX, HEIGHT_PX);
  housing.addColorStop(0, housingColor);
  housing.addColorStop(1, "#15181B");
  context.fillStyle = housing;
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);
  drawGear(context, 450, 480, 290);
  drawGear(context, 860, 330, 180);
  return canvas.toDataURL("image/jpeg", 0.8);
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos() {
    const housingColor = HOUSING_COLORS[photoCount % HOUSING_COLORS.length] ?? "#000000";
    photoCount += 1;
    return { status: "picked", uris: [drawPhoto(housingColor)] };
  },
  getPendingPhotos: async () => [],
  // A data URI has no file.
  discardPhotos: async () => undefined,
};

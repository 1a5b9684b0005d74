// HEIC and AVIF can name their colours by the numbers of ITU-T H.273 in place of an ICC profile.
// The decoders hand such pixels over as they are.

type Row = [number, number, number];

/** From linear light in each set of primaries to linear sRGB. */
const SAME: Row[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];
const BT_2020: Row[] = [
  [1.6605, -0.5876, -0.0728],
  [-0.1246, 1.1329, -0.0083],
  [-0.0182, -0.1006, 1.1187],
];
const DISPLAY_P3: Row[] = [
  [1.2249, -0.2249, 0],
  [-0.0421, 1.0421, 0],
  [-0.0196, -0.0786, 1.0983],
];
const PRIMARIES: Record<number, Row[]> = { 9: BT_2020, 12: DISPLAY_P3 };

/** Paper white in an HDR picture, by ITU-R BT.2408. What is brighter is clipped. */
const PQ_WHITE = 203 / 10_000;
const HLG_WHITE = 0.265;

function fromPq(signal: number): number {
  const root = signal ** (1 / 78.84375);
  const ratio = Math.max(root - 0.8359375, 0) / (18.8515625 - 18.6875 * root);
  return ratio ** (1 / 0.1593017578125) / PQ_WHITE;
}

function fromHlg(signal: number): number {
  if (signal <= 0.5) return signal ** 2 / 3 / HLG_WHITE;
  return (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12 / HLG_WHITE;
}

function fromSrgb(signal: number): number {
  return signal <= 0.04045 ? signal / 12.92 : ((signal + 0.055) / 1.055) ** 2.4;
}

const TRANSFERS: Record<number, (signal: number) => number> = { 16: fromPq, 18: fromHlg };

const LIGHT_STEPS = 4095;
const TO_SRGB = Uint8ClampedArray.from({ length: LIGHT_STEPS + 1 }, (_, step) => {
  const light = step / LIGHT_STEPS;
  return 255 * (light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055);
});

/** Brings the RGB `pixels` of a HEIC or AVIF `file` to sRGB, in place. */
export function applyColourLabel(file: Buffer, pixels: Buffer): void {
  const at = file.indexOf('colrnclx');
  if (at < 0 || at + 12 > file.length) return;
  const matrix = PRIMARIES[file.readUInt16BE(at + 8)];
  const transfer = TRANSFERS[file.readUInt16BE(at + 10)];
  if (!matrix && !transfer) return;
  const toLight = transfer ?? fromSrgb;
  const lights = Float32Array.from({ length: 256 }, (_, value) => toLight(value / 255));
  const rows = matrix ?? SAME;
  for (let start = 0; start < pixels.length; start += 3) {
    const red = lights[pixels[start] ?? 0] ?? 0;
    const green = lights[pixels[start + 1] ?? 0] ?? 0;
    const blue = lights[pixels[start + 2] ?? 0] ?? 0;
    let channel = start;
    for (const row of rows) {
      const light = Math.min(1, Math.max(0, row[0] * red + row[1] * green + row[2] * blue));
      pixels[channel++] = TO_SRGB[Math.round(light * LIGHT_STEPS)] ?? 0;
    }
  }
}

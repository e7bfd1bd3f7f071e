import bwipjs from 'bwip-js';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const WIDTH = 640;
const HEIGHT = 480;
const PIXELS_PER_MODULE = 4;
const [INK, PAPER, NO_COLOUR] = [20, 235, 128];

export type Symbology = 'ean13' | 'ean8' | 'upca' | 'upce' | 'itf14' | 'interleaved2of5';

/** The widths of the bars and of the spaces between them, in modules. */
export function barsOf(digits: string, symbology: Symbology = 'ean13'): number[] {
  return (bwipjs.raw(symbology, digits)[0] as { sbs: number[] }).sbs;
}

const HEADER = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\n`);

/** One frame of Y4M video with the bars across its middle. */
function frame(bars: number[]) {
  const line = Buffer.concat(
    bars.map((width, i) => Buffer.alloc(width * PIXELS_PER_MODULE, i % 2 ? PAPER : INK)),
  );
  const picture = Buffer.alloc(WIDTH * HEIGHT, PAPER);
  for (let y = 170; y < 290; y++) line.copy(picture, y * WIDTH + (WIDTH - line.length) / 2);
  return Buffer.concat([Buffer.from('FRAME\n'), picture, Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR)]);
}

/** A camera for Chromium, given by `args`. Chromium reads the picture each time the camera starts. */
export function fakeCamera() {
  const folder = mkdtempSync(join(tmpdir(), 'carb-diary-camera-'));
  const file = join(folder, 'camera.y4m');
  /** Each barcode in turn, for a tenth of a second. */
  const show = (...barcodes: number[][]) =>
    writeFileSync(file, Buffer.concat([HEADER, ...barcodes.map(frame)]));
  show([]);
  return {
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    show,
    dispose: () => rmSync(folder, { recursive: true }),
  };
}

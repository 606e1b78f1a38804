import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { launchOptions } from './chromium.js';

const WIDTH = 640;
const HEIGHT = 480;
const NO_COLOUR = 128;

const video = join(tmpdir(), `concierge-camera-${process.pid}.y4m`);
process.on('exit', () => rmSync(video, { force: true }));

/** For `test.use`. A page also needs `permissions: ['camera']`. */
export const withFakeCamera = {
  launchOptions: launchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${video}`,
  ]),
};

/** The next time that the camera opens, it sees a QR code of `text`. */
export async function holdUpToCamera(text) {
  const brightness = await sharp(await QRCode.toBuffer(text, { margin: 8, width: HEIGHT }))
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const colour = Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR);
  writeFileSync(video, Buffer.concat([header, brightness, colour]));
}

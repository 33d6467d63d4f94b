import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { drawBlank, FRAME } from './pictures';

const FRAMES_PER_SECOND = 10;
const NO_COLOUR = 128;

/** Chromium's fake camera plays a YUV4MPEG2 file in a loop, and reads it again for each frame. */
export interface FakeCamera {
  file: string;
  /** Holds a picture in front of the camera, also while it runs. */
  show(picture: Buffer | Promise<Buffer>): Promise<void>;
  dispose(): Promise<void>;
}

async function encodeVideo(picture: Buffer): Promise<Buffer> {
  const { width, height } = FRAME;
  const brightness = await sharp(picture)
    .resize(width, height, { fit: 'contain', background: 'white' })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${width} H${height} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), brightness, Buffer.alloc((width * height) / 2, NO_COLOUR)]);
}

export async function createFakeCamera(): Promise<FakeCamera> {
  const folder = await mkdtemp(join(tmpdir(), 'gluten-camera-'));
  const file = join(folder, 'camera.y4m');
  await writeFile(file, await encodeVideo(await drawBlank()));
  return {
    file,
    // Written in place, since Chromium keeps the file open.
    show: async (picture) => writeFile(file, await encodeVideo(await picture), { flag: 'r+' }),
    dispose: () => rm(folder, { recursive: true }),
  };
}

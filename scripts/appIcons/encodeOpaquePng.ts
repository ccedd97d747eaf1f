import {constants, crc32, deflateSync} from 'node:zlib';
import type {RenderedImage} from '@resvg/resvg-js';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;
const FILTER_TYPE_SUB = 1;
const RGB_CHANNEL_COUNT = 3;
const RGBA_CHANNEL_COUNT = 4;

/**
 * Encodes `image` as a PNG without an alpha channel. App Store Connect rejects
 * an icon that has one, and resvg always writes one.
 */
export function encodeOpaquePng(image: RenderedImage): Buffer {
  const header = Buffer.concat([
    encodeUint32(image.width),
    encodeUint32(image.height),
    Buffer.from([BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0]),
  ]);
  // Z_RLE bypasses zlib's match hashing, whose output can depend on the CPU.
  const data = deflateSync(createScanlines(image), {strategy: constants.Z_RLE});
  return Buffer.concat([
    PNG_SIGNATURE,
    createChunk('IHDR', header),
    createChunk('IDAT', data),
    createChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Stores each channel as its difference from the pixel to the left, modulo 256. */
function createScanlines({width, height, pixels}: RenderedImage): Buffer {
  const bytes: number[] = [];
  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    bytes.push(FILTER_TYPE_SUB);
    for (let columnIndex = 0; columnIndex < width; columnIndex++) {
      const pixelOffset = (rowIndex * width + columnIndex) * RGBA_CHANNEL_COUNT;
      for (let channel = 0; channel < RGB_CHANNEL_COUNT; channel++) {
        const offset = pixelOffset + channel;
        const leftValue =
          columnIndex > 0 ? pixels[offset - RGBA_CHANNEL_COUNT] : 0;
        bytes.push(pixels[offset] - leftValue);
      }
    }
  }
  return Buffer.from(bytes);
}

function createChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type, 'ascii'), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

function encodeUint32(value: number): Buffer {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE(value);
  return buffer;
}

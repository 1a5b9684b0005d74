import { crc32, deflateSync } from 'node:zlib';
import type { Metadata } from 'sharp';
import { shrinkApart } from './shrink-apart';

const PNG_HEADER_LENGTH = 33;

/** sharp converts to a profile but cannot label raw pixels with one, so we add the chunk. */
function labelledWith(profile: Buffer, png: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(profile)]);
  const chunk = Buffer.alloc(content.length + 8);
  chunk.writeUInt32BE(content.length - 4);
  content.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(content), content.length + 4);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_LENGTH),
    chunk,
    png.subarray(PNG_HEADER_LENGTH),
  ]);
}

/** The decoder draws what it has of a cut-off file, so we check that its last box ends in it. */
function isWhole(bytes: Buffer): boolean {
  let offset = 0;
  while (offset + 16 <= bytes.length) {
    const stated = bytes.readUInt32BE(offset);
    const length = stated === 1 ? Number(bytes.readBigUInt64BE(offset + 8)) : stated;
    if (length < 8) return true;
    if (offset + length > bytes.length) {
      // Some phones append data of their own after the last box.
      return bytes.toString('latin1', offset + 4, offset + 8) !== 'mdat';
    }
    offset += length;
  }
  return true;
}

/** An upright PNG with the HEIC's colour profile, no larger than we keep. */
export async function heicAsPng(bytes: Buffer, header: Metadata): Promise<Buffer> {
  if (!isWhole(bytes)) throw new Error('The HEIC is cut off');
  const png = await shrinkApart(bytes, header, 'error');
  return header.icc ? labelledWith(header.icc, png) : png;
}

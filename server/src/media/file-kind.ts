export type FileKind = 'image' | 'pdf';

// JPEG, PNG, GIF, WebP, and the container that HEIC and AVIF share. Anything else, SVG above all,
// never reaches a decoder.
const IMAGE =
  /^(\xff\xd8\xff|\x89PNG\r\n|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(hei[cx]|hev[cx]|m[is]f1|avi[fs]))/s;

/** What the first bytes say a file is, whatever it was called. */
export function fileKind(bytes: Buffer): FileKind | null {
  const start = bytes.toString('latin1', 0, 12);
  if (start.startsWith('%PDF-')) return 'pdf';
  return IMAGE.test(start) ? 'image' : null;
}

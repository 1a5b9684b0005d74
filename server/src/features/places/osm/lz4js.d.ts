// It ships no types, and those published apart omit the block format.
declare module 'lz4js' {
  /** Returns where in `target` it stopped. */
  export function decompressBlock(
    source: Uint8Array,
    target: Uint8Array,
    sourceStart: number,
    sourceLength: number,
    targetStart: number,
  ): number;
}

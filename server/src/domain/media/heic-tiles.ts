/** The most pixels in one row of a HEIC's tiles. An iPhone's 48-megapixel photo has about half. */
export const MOST_BAND_PIXELS = 10_000_000;

/**
 * Part of the decoder's program. Phones store a photo as a grid of tiles, so one that is too large
 * to hold is decoded a row of tiles at a time, and each row is narrowed at once. It gives `null`
 * where the tiles are too large themselves. libheif-js offers tiles only through the C interface.
 */
export const OPEN_IN_TILES = `
  async function openInTiles(heif, bytes, channels, layout, colours) {
    const file = heif._malloc(bytes.length);
    heif.HEAPU8.set(bytes, file);
    const error = heif._malloc(128);
    const result = error + 16;
    // The first values that a call leaves in its last argument.
    const call = (name, ...values) => {
      heif['_heif_' + name](error, ...values);
      if (heif.HEAPU32[error / 4] !== 0) throw new Error(name + ' failed');
      return [...heif.HEAPU32.subarray(result / 4, result / 4 + 9)];
    };
    const context = heif._heif_context_alloc();
    call('context_read_from_memory_without_copy', context, file, bytes.length, 0);
    const [handle] = call('context_get_primary_image_handle', context, result);
    const [, columns, rows, tileWidth, tileHeight, width, height, topOffset, leftOffset] =
      call('image_handle_get_image_tiling', handle, 1, result);
    if (width * height > job.pixels) throw new Error('Larger than stated');
    if (columns * tileWidth * tileHeight > ${MOST_BAND_PIXELS}) return null;
    // A turned picture starts inside its first tiles. libheif says on which side, but not how far.
    const top = topOffset && rows * tileHeight - height;
    const left = leftOffset && columns * tileWidth - width;

    const narrow = Math.max(1, Math.round(width * Math.min(1, job.edge / Math.max(width, height))));
    const narrowed = Buffer.alloc(narrow * height * channels);
    const band = Buffer.alloc(columns * tileWidth * tileHeight * channels);
    const raw = { width: columns * tileWidth, height: tileHeight, channels };
    for (let row = 0, filled = 0; row < rows; row++) {
      const from = Math.max(0, top - row * tileHeight);
      const to = Math.min(tileHeight, top + height - row * tileHeight);
      if (to <= from) continue;
      for (let column = 0; column < columns; column++) {
        const [tile] =
          call('image_handle_decode_image_tile', handle, result, colours.value, layout.value, 0, column, row);
        const interleaved = heif.heif_channel.heif_channel_interleaved.value;
        const pixels = heif._heif_image_get_plane_readonly(tile, interleaved, result);
        const stride = heif.HEAPU32[result / 4];
        const length = Math.min(tileWidth, heif._heif_image_get_width(tile, interleaved)) * channels;
        const lines = Math.min(tileHeight, heif._heif_image_get_height(tile, interleaved));
        for (let y = 0; y < lines; y++) {
          const line = heif.HEAPU8.subarray(pixels + y * stride, pixels + y * stride + length);
          band.set(line, (y * raw.width + column * tileWidth) * channels);
        }
        heif._heif_image_release(tile);
      }
      const strip = await sharp(band, { raw })
        .extract({ left, top: from, width, height: to - from })
        .resize(narrow, to - from, { fit: 'fill' })
        .raw()
        .toBuffer();
      filled += strip.copy(narrowed, filled);
    }
    const short = Math.max(1, Math.round(height * Math.min(1, job.edge / Math.max(width, height))));
    return sharp(narrowed, { raw: { width: narrow, height, channels } })
      .resize(narrow, short, { fit: 'fill' });
  }
`;

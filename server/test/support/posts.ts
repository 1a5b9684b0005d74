import { api } from '@food/core';
import sharp from 'sharp';

export function plainJpeg(width = 48, height = 32, background = 'tomato') {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** One request of the tus protocol. */
export function tus(community, diner, method, uploadId, headers = {}, payload = undefined) {
  return community.app.inject({
    method,
    url: uploadId ? `/v1/uploads/${uploadId}` : '/v1/uploads',
    headers: {
      authorization: `Bearer ${diner.token}`,
      'tus-resumable': '1.0.0',
      ...(payload && { 'content-type': 'application/offset+octet-stream' }),
      ...headers,
    },
    payload,
  });
}

/** Announces `length` bytes and sends `bytes` of them. Resolves to the upload's id. */
export async function sendBytes(community, diner, bytes, length = bytes.length) {
  const response = await tus(community, diner, 'POST', null, { 'upload-length': length }, bytes);
  if (response.statusCode !== 201) throw new Error(`The upload was refused: ${response.body}`);
  return response.headers.location.split('/').pop();
}

/** Uploads a small photo, or the given bytes, and resolves to the path for a record. */
export async function upload(community, diner, { bytes, purpose = 'photo' } = {}) {
  const uploadId = await sendBytes(community, diner, bytes ?? (await plainJpeg()));
  return (await diner.call(api.createMedia, { body: { uploadId, purpose } })).path;
}

export function fetchMedia(community, path, { size, as } = {}) {
  return community.app.inject({
    url: `/v1/media/${path}`,
    query: size && { size },
    headers: as && { authorization: `Bearer ${as.token}` },
  });
}

/** Publishes a post at a venue, with one new photo unless `photoPaths` is given. */
export async function addPost(community, diner, venueId, more = {}) {
  const photoPaths = more.photoPaths ?? [await upload(community, diner)];
  return diner.call(api.createPost, { body: { venueId, caption: 'Lunch', ...more, photoPaths } });
}

export async function storedKeys(community) {
  const keys = [];
  for await (const key of community.services.media.list()) keys.push(key);
  return keys.sort();
}

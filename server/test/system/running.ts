import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';
import { media, posts } from '../../src/platform/db/schema';
import { keysOfMedia } from '../../src/domain/media/files';
import { openServices } from '../../src/platform/services';
import { readSettings } from '../../src/platform/settings';
import { runAdmin, startServer } from '../support/executable';
import { createData } from '../support/server-data';

/** `TEST_FULL=1` asks for the long form of these tests. */
export const full = process.env.TEST_FULL === '1';

/** Settings for empty data that is removed when the test ends. */
export async function dataForTest(onPostgres, more = {}) {
  const data = await createData(onPostgres);
  onTestFinished(() => data.remove());
  return { ...data.settings, ...more };
}

/** A server that is stopped when the test ends. */
export async function serverForTest(settings, executable?) {
  const server = await startServer(settings, executable);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

/** Looks into a stopped server's data. */
export async function inspect(settings, look) {
  const services = await openServices(readSettings(settings));
  return look(services).finally(services.close);
}

/** `admin verify` passes, and every post's photo decodes at every size. Gives how many there are. */
export async function expectSound(settings) {
  await runAdmin(settings, ['verify']);
  return inspect(settings, async ({ db, media: store }) => {
    const files = await db.select().from(media);
    const paths = (await db.select().from(posts)).flatMap(({ photoPaths }) => photoPaths);
    for (const path of paths) {
      for (const key of keysOfMedia(files.find((file) => file.path === path))) {
        const file = await store.read(key);
        expect(file, key).not.toBeNull();
        await sharp(await buffer(file))
          .raw()
          .toBuffer();
      }
    }
    return paths.length;
  });
}

import { cp } from 'node:fs/promises';
import { runAdmin, startServer } from '../../server/test/support/executable';
import { createData } from '../../server/test/support/server-data';

const sampleSetting = (sample: boolean) => ({ SAMPLE_DATA: sample ? '1' : '0' });

/** An embedded database after its first start, which is quicker to copy than to make again. */
export async function createTemplate(sample: boolean) {
  const data = await createData(false);
  const first = await startServer({ ...data.settings, ...sampleSetting(sample) });
  await first.stop();
  return { ...data, firstOutput: first.output() };
}

/** The built server on data of its own. */
export async function serveAlone({ template, sample, serverSettings }) {
  const data = await createData();
  if (template) await cp(template.settings.DATA_DIR, data.settings.DATA_DIR, { recursive: true });
  const settings = { ...data.settings, ...serverSettings };
  let running = await startServer({ ...settings, ...sampleSetting(sample && !template) });
  const { url, port } = running;

  async function start() {
    running = await startServer({ ...settings, PORT: port });
  }

  return {
    url,
    /** What the first start printed, which holds the sample's sign-ins. */
    firstOutput: template?.firstOutput ?? running.output(),
    output: () => running.output(),
    stop: () => running.stop(),
    start,
    /** Runs an admin command. The embedded database needs the server stopped meanwhile. */
    async admin(...words: string[]) {
      if (settings.DATABASE_URL) return runAdmin(settings, words);
      await running.stop();
      return runAdmin(settings, words).finally(start);
    },
    async remove() {
      await running.stop('SIGKILL');
      await data.remove();
    },
  };
}

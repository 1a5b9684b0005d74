import { runAdmin, startServer, WITH_SAMPLE } from '../../server/test/support/executable';
import { createData } from '../../server/test/support/server-data';

const executable = (sample: boolean) => (sample ? WITH_SAMPLE : undefined);

/** Settings under which a server's clock starts at `time`, at each start, and runs on. */
export function clockSettings(time: string) {
  const shift = `const ahead = ${Date.parse(time)} - Date.now(), { now } = Date;
    Date.now = () => now() + ahead;
    globalThis.Date = new Proxy(Date, {
      construct: (Real, given, target) =>
        Reflect.construct(Real, given.length > 0 ? given : [Real.now()], target),
    });`;
  return { NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(shift)}` };
}

/** A server's data after its first start, which is quicker to copy than to make again. */
export async function createTemplate(sample: boolean) {
  const data = await createData();
  const first = await startServer(data.settings, executable(sample));
  await first.stop();
  return data;
}

/** The built server on data of its own. */
export async function serveAlone({ template, sample, serverSettings }) {
  const data = await createData(undefined, template);
  const settings = { ...data.settings, ...serverSettings };
  let running = await startServer(settings, executable(sample));
  const { url, port } = running;

  async function start() {
    running = await startServer({ ...settings, PORT: port });
  }

  return {
    url,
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

import { buildApp } from '../app';
import { openServices } from '../services';
import type { Settings } from '../settings';

export async function serve(settings: Settings): Promise<void> {
  const services = await openServices(settings);
  const app = await buildApp(services);
  const address = await app.listen({ host: settings.host, port: settings.port });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close().then(services.close));
  }
  console.log(`Food Discovery is at ${address}`);
}

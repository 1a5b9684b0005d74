import type { Command } from '../http/feature';
import { features } from '../features';
import { finishUpgrades } from '../features/upgrade';
import { openServices } from '../platform/services';
import type { Settings } from '../platform/settings';

const commands = features.flatMap((feature) => feature.commands ?? []);

function usage({ name, argument, summary }: Command): string {
  return `  ${`${name} ${argument ?? ''}`.padEnd(26)}${summary}`;
}

export async function admin(settings: Settings, [name, ...rest]: string[]): Promise<void> {
  const help = [
    'Without a command, food-discovery serves. The commands are:',
    ...commands.map(usage),
  ].join('\n');
  if (name === '--help' || name === 'help') {
    console.log(help);
    return;
  }
  const command = commands.find((candidate) => candidate.name === name);
  if (!command || rest.length !== (command.argument ? 1 : 0)) {
    throw new Error(help);
  }
  const services = await openServices(settings);
  try {
    await finishUpgrades(services);
    await command.run(services, rest[0] ?? '', console.log);
  } finally {
    await services.close();
  }
}

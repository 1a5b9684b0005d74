import type { Feature } from '../../http/feature';
import { finishUpgrades } from '../upgrade';
import { backUp } from './backup';
import { restore } from './restore';

export const backupFeature: Feature = {
  commands: [
    {
      name: 'backup',
      argument: 'FILE',
      summary: 'Write the data and media to one file',
      run: async (services, file, print) => {
        const { rows, files } = await backUp(services, file);
        print(`Wrote ${rows} rows and ${files} media files to ${file}.`);
      },
    },
    {
      name: 'restore',
      argument: 'FILE',
      summary: 'Load a backup into an empty database and media store',
      run: async (services, file, print) => {
        const { rows, files } = await restore(services, file);
        await finishUpgrades(services);
        print(`Restored ${rows} rows and ${files} media files.`);
      },
    },
  ],
};

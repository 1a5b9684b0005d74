import type { Feature } from '../../http/feature';
import { findDifferences } from './verify';

export const verifyFeature: Feature = {
  commands: [
    {
      name: 'verify',
      summary: 'Recount every stored figure and balance',
      run: async ({ db }, _, print) => {
        const differences = await findDifferences(db);
        for (const line of differences) print(line);
        if (differences.length > 0) throw new Error(`Figures that differ: ${differences.length}.`);
        print('Every stored figure equals its recount.');
      },
    },
  ],
};

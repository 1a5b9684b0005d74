import type { Feature } from '../feature';
import { recordSample, removeSample } from './load';

export const sampleFeature: Feature = {
  commands: [
    {
      name: 'remove-sample',
      summary: 'Remove the made-up diners and venues, and all that was written about those venues',
      run: async (services, _, print) => {
        await removeSample(services);
        await recordSample(services, '');
        print('The sample community is removed.');
      },
    },
  ],
};

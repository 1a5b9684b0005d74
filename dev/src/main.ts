// What `npm start` runs: the server, with the sample community.
import { buildApp } from '../../server/src/app';
import { runProgram } from '../../server/src/cli/program';
import { serve } from '../../server/src/cli/serve';
import { offerSample } from './sample/load';

await runProgram((settings) =>
  serve(settings, async (services) => {
    await offerSample(services, process.env);
    return buildApp(services);
  }),
);

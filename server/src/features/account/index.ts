import { api } from '@food/core';
import type { Feature } from '../../http/feature';
import { open } from '../../http/endpoint';
import { contextOf } from '../../platform/services';
import { freeOldHandles } from '../../domain/people/handles';
import { mountArchive } from './archive';
import { dropLapsedEmailCodes, emailEndpoints } from './email';
import { purgeCommand, purgeDueAccounts, requestDeletion } from './deletion';
import { exportMyData } from './export';
import { revokeForLeavers } from './identities';
import { passwordEndpoints, resetPasswordCommand } from './passwords';
import { dropLapsedAttempts, mountCallback, socialEndpoints } from './social';

const getService = open(api.getService, ({ services }) => {
  const { mail, providers, termsUrl, privacyUrl, contactEmail } = services.settings.account;
  return Promise.resolve({
    providers: providers.map(({ id, name }) => ({ id, name })),
    sendsMail: mail !== null,
    termsUrl,
    privacyUrl,
    contactEmail,
  });
});

export const accountFeature: Feature = {
  endpoints: [
    getService,
    ...passwordEndpoints,
    ...emailEndpoints,
    ...socialEndpoints,
    exportMyData,
    requestDeletion,
  ],
  mount: (app, services) => {
    mountArchive(app, services);
    return mountCallback(app, services);
  },
  jobs: [
    {
      name: 'free-old-handles',
      cron: '5 * * * *',
      run: (services) => freeOldHandles(contextOf(services)),
    },
    {
      name: 'drop-lapsed-email-codes',
      cron: '5 * * * *',
      run: (services) => dropLapsedEmailCodes(contextOf(services)),
    },
    { name: 'revoke-for-leavers', cron: '15 * * * *', run: revokeForLeavers },
    { name: 'purge-accounts', cron: '20 * * * *', run: purgeDueAccounts },
    {
      name: 'drop-lapsed-sign-ins',
      cron: '25 * * * *',
      run: (services) => dropLapsedAttempts(contextOf(services)),
    },
  ],
  commands: [resetPasswordCommand, purgeCommand],
};

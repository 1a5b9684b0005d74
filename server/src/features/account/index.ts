import { api } from '@food/core';
import type { Feature } from '../../http/feature';
import { open } from '../../http/endpoint';
import { contextOf } from '../../platform/services';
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
  endpoints: [getService, ...passwordEndpoints, ...socialEndpoints, exportMyData, requestDeletion],
  mount: mountCallback,
  jobs: [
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

import { z } from 'zod';

export interface AccountSettings {
  termsUrl: string | null;
  privacyUrl: string | null;
  contactEmail: string | null;
}

const environment = z.object({
  TERMS_URL: z.url({ protocol: /^https?$/ }).optional(),
  PRIVACY_URL: z.url({ protocol: /^https?$/ }).optional(),
  CONTACT_EMAIL: z.email().optional(),
});

export function readAccountSettings(variables: NodeJS.ProcessEnv): AccountSettings {
  const values = environment.parse(variables);
  return {
    termsUrl: values.TERMS_URL ?? null,
    privacyUrl: values.PRIVACY_URL ?? null,
    contactEmail: values.CONTACT_EMAIL ?? null,
  };
}

import './plurals';
import { isolated } from '@food/core';
import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes what it renders. What is left is that a name must not turn its sentence around.
  interpolation: { escape: isolated },
});

/** Keys begin with their catalogue's name, as in `t('common.retry')`. */
export const { t } = i18n;

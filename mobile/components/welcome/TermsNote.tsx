import { api } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LinkButton, Text } from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { openOutside } from '@/lib/openOutside';

/** What creating an account agrees to. It names only the pages that the operator has. */
export function TermsNote(): ReactElement {
  const service = useRead(api.getService, {}).data;
  const pages = [
    { label: t('account.about.terms'), address: service?.termsUrl },
    { label: t('account.about.privacy'), address: service?.privacyUrl },
  ].flatMap(({ label, address }) => (address ? [{ label, address }] : []));
  return (
    <View>
      <Text variant="caption" className="text-center">
        {t(pages.length > 0 ? 'welcome.terms.withPages' : 'welcome.terms.conduct')}
      </Text>
      {pages.length > 0 && (
        <View className="-mb-3 flex-row flex-wrap justify-center gap-x-6">
          {pages.map(({ label, address }) => (
            <LinkButton
              key={label}
              role="link"
              label={label}
              onPress={() => openOutside(address)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

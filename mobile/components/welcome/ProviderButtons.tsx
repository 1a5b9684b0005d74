import { api } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, FormProblem, Text } from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useSocialSignIn } from './useSocialSignIn';

/** A button for each provider that the operator has configured. It also receives their return. */
export function ProviderButtons(): ReactElement {
  const providers = useRead(api.getService, {}).data?.providers ?? [];
  const social = useSocialSignIn();
  return (
    <>
      {providers.length > 0 && (
        <View className="gap-2">
          <View className="flex-row items-center gap-3 pb-2">
            <View className="h-px flex-1 bg-line" />
            <Text variant="caption">{t('account.social.or')}</Text>
            <View className="h-px flex-1 bg-line" />
          </View>
          {social.finishing ? (
            <Button
              busy
              variant="secondary"
              label={t('account.social.finishing')}
              onPress={() => undefined}
            />
          ) : (
            providers.map(({ id, name }) => (
              <Button
                key={id}
                variant="secondary"
                label={t('account.social.continue', { name })}
                busy={social.visiting === id}
                disabled={social.visiting !== null}
                onPress={() => void social.begin(id)}
              />
            ))
          )}
        </View>
      )}
      <FormProblem form={social} />
      {social.question}
    </>
  );
}

import type { ServiceInfo } from '@food/core';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button, FormProblem, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { useSocialSignIn } from './useSocialSignIn';

/** A button for each provider that the operator has configured. It also receives their return. */
export function ProviderButtons({ providers }: Pick<ServiceInfo, 'providers'>): ReactElement {
  const social = useSocialSignIn();
  return (
    <>
      {providers.length > 0 && (
        <View className="-my-1 flex-row items-center gap-2">
          <View className="h-px flex-1 bg-line" />
          {social.finishing && <ActivityIndicator color={colors.brand} aria-hidden />}
          <Text variant="caption">
            {t(social.finishing ? 'account.social.finishing' : 'account.social.or')}
          </Text>
          <View className="h-px flex-1 bg-line" />
        </View>
      )}
      <FormProblem form={social} />
      {providers.map(({ id, name }) => (
        <Button
          key={id}
          variant="secondary"
          label={t('account.social.continue', { name })}
          busy={social.visiting === id}
          disabled={social.visiting !== null || social.finishing}
          onPress={() => void social.begin(id)}
          className="-mb-1"
        />
      ))}
      {social.question}
    </>
  );
}

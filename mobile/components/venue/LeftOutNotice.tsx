import type { VenueDetail } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bringBack } from '@/components/match/notForMe';
import { LinkButton, Notice, Text } from '@/components/shared';
import { t } from '@/lib/i18n';

export function LeftOutNotice({ venue }: { venue: VenueDetail }): ReactElement | null {
  if (!venue.leftOut) return null;
  return (
    <Notice tone="grey" icon="eye-off">
      <View className="-my-2.5 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text>{t('taste.leftOut.notice')}</Text>
        <LinkButton label={t('taste.leftOut.bringBack')} onPress={() => void bringBack(venue)} />
      </View>
    </Notice>
  );
}

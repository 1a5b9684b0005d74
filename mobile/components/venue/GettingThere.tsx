import { dialable, webAddress, type VenueDetail } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { WantToTryButton } from '@/components/match/Bookmark';
import { copyAddress, findableAddress, streetWords } from '@/components/places/address';
import { Button, Sheet, Text } from '@/components/shared';
import { openDirections } from '@/lib/directions';
import { t } from '@/lib/i18n';
import { openOutside } from '@/lib/openOutside';

/** As wide as its word at least, so that the row wraps and no word does. */
const SLOT = 'min-w-11 grow';

/** Directions, Call and Website where they are known, and Want to try. */
export function GettingThere({ venue }: { venue: VenueDetail }): ReactElement {
  const [showsAddress, setShowsAddress] = useState(false);
  const number = venue.phone && dialable(venue.phone);
  const website = venue.website && webAddress(venue.website);
  const stacked = Boolean(number || website);
  return (
    <View className="mt-1.5 flex-row flex-wrap gap-2">
      <Button
        stacked={stacked}
        icon="navigation"
        label={t('venue.go.directions')}
        onPress={() => void openDirections(venue).then((opened) => setShowsAddress(!opened))}
        className={SLOT}
      />
      {number ? (
        <Button
          stacked
          variant="secondary"
          icon="phone"
          label={t('venue.go.call')}
          onPress={() => openOutside(`tel:${number}`)}
          className={SLOT}
        />
      ) : null}
      {website ? (
        <Button
          stacked
          variant="secondary"
          icon="globe"
          label={t('venue.go.website')}
          onPress={() => openOutside(website)}
          className={SLOT}
        />
      ) : null}
      <WantToTryButton venue={venue} stacked={stacked} className={SLOT} />
      <Sheet
        visible={showsAddress}
        onClose={() => setShowsAddress(false)}
        title={t('venue.go.directions')}
        footer={
          <Button icon="copy" label={t('venue.go.copy')} onPress={() => void copyAddress(venue)} />
        }
      >
        <Text>{t('venue.go.noMaps')}</Text>
        <View className="gap-1 rounded-control bg-field p-3">
          <Text selectable variant="strong">
            {findableAddress(venue)}
          </Text>
          {!venue.address && Boolean(venue.nearAddress) && <Text>{streetWords(venue)}</Text>}
        </View>
      </Sheet>
    </View>
  );
}

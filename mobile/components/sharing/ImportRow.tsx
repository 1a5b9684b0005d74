import type { ImportVenue } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, ListRow, Sheet, Stars, Text, type IconName } from '@/components/shared';
import { formatDistance, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { venueOf, type Outcome, type PlannedEntry } from './importPlan';

function whereItIs({ address, city, closedDown, distanceMeters }: ImportVenue): string {
  return joinFacts(
    closedDown && t('lists.sharing.import.closedDown'),
    address,
    city,
    distanceMeters !== null &&
      t('lists.sharing.import.away', { distance: formatDistance(distanceMeters) }),
  );
}

function stateOf({ entry, outcome }: PlannedEntry): [IconName, string] {
  if (outcome === 'skip') return ['minus-circle', t('lists.sharing.import.skipped')];
  if (outcome) return ['check-circle', whereItIs(outcome)];
  const count = entry.candidates.length;
  return count > 0
    ? ['help-circle', t('lists.sharing.import.unsure', { count })]
    : ['circle', t('lists.sharing.import.asName')];
}

export function ImportRow({
  planned,
  onPress,
}: {
  planned: PlannedEntry;
  onPress: () => void;
}): ReactElement {
  const { name, note, stars } = planned.entry;
  const venue = venueOf(planned);
  const [icon, state] = stateOf(planned);
  const tone = icon === 'help-circle' ? 'ember' : 'ink-muted';
  return (
    <Card padded={false} onPress={onPress} className="flex-row items-center gap-3 p-3">
      <Icon name={icon} tone={venue ? 'brand' : tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="name" numberOfLines={2}>
          {venue?.name ?? name}
        </Text>
        <Text variant="caption" tone={tone}>
          {state}
        </Text>
        {venue && venue.name !== name && (
          <Text variant="caption">{t('lists.sharing.import.writtenAs', { name })}</Text>
        )}
        {note !== '' && <Text numberOfLines={2}>{t('profile.list.quote', { note })}</Text>}
        {stars !== null && <Stars value={stars} size={12} />}
      </View>
      <Icon name="chevron-right" tone="ink-muted" />
    </Card>
  );
}

interface ChoiceProps {
  planned: PlannedEntry;
  visible: boolean;
  onClose: () => void;
  onChoose: (outcome: Outcome) => void;
}

/** The venues that an entry may be, and the two ways to take none of them. */
export function OutcomeSheet({ planned, visible, onClose, onChoose }: ChoiceProps): ReactElement {
  const { name, address, venue, candidates } = planned.entry;
  const row = (outcome: Outcome, icon: IconName, title: string, hint?: string): ReactElement => (
    <ListRow
      key={outcome && outcome !== 'skip' ? outcome.id : icon}
      icon={icon}
      title={title}
      hint={hint}
      trailing={outcome === planned.outcome && <Icon name="check" tone="brand" />}
      onPress={() => {
        onChoose(outcome);
        onClose();
      }}
    />
  );
  return (
    <Sheet visible={visible} onClose={onClose} title={t('lists.sharing.import.which', { name })}>
      {address !== '' && (
        <Text tone="ink-muted">{t('lists.sharing.import.writtenAs', { name: address })}</Text>
      )}
      <View>
        {(venue ? [venue] : candidates).map((one) => row(one, 'map-pin', one.name, whereItIs(one)))}
        {row(
          null,
          'type',
          t('lists.sharing.import.keepName'),
          t('lists.sharing.import.keepNameHint'),
        )}
        {row('skip', 'minus-circle', t('lists.sharing.import.skip'))}
      </View>
    </Sheet>
  );
}

import type { VenueDetail } from '@food/core';
import type { ReactElement } from 'react';
import { Card, SectionTitle, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { VenueFlagsStep } from './FlagSteps';
import { eitherFlag, flagName, optionWords } from '@/components/match/diet-words';

/** The options that a venue lists, with their source, and the viewer's needs that it leaves open. */
export function VenueDietCard({ venue }: { venue: VenueDetail }): ReactElement | null {
  const { dietary, dietaryOnly, dietarySource, fit, ownedByMe } = venue;
  if (dietary.length === 0 && fit.unconfirmed.length === 0 && !ownedByMe) return null;
  const options = dietaryOnly
    ? dietary.filter((flag) => flag !== dietaryOnly && flag !== 'vegetarian')
    : dietary;
  const from = t(`diet.from.${dietarySource}`);
  return (
    <Card className="gap-2">
      <SectionTitle title={t('diet.title')} />
      {dietaryOnly && <Text>{t('diet.venue.only', { diet: flagName(dietaryOnly), from })}</Text>}
      {options.length > 0 && (
        <Text>{optionWords('lists', { flags: options, source: dietarySource })}</Text>
      )}
      {fit.unconfirmed.length > 0 && (
        <Text tone="ember-deep">
          {t('diet.venue.unlisted', { flags: eitherFlag(fit.unconfirmed) })}
        </Text>
      )}
      {ownedByMe && dietary.length === 0 && <Text tone="ink-muted">{t('diet.confirm.none')}</Text>}
      {ownedByMe && <VenueFlagsStep venue={venue} />}
    </Card>
  );
}

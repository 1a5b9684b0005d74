import { hasPerk, PERKS, TIER_POINTS, type Perk } from '@food/core';
import type { ReactElement } from 'react';
import { Card, ListRow, Tag, type IconName } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useMe } from '@/stores/session';

const ICONS: Record<Perk, IconName> = {
  profileBadge: 'award',
  earlyOffers: 'tag',
  highlightedRecommendations: 'thumbs-up',
};

export function PerkList(): ReactElement {
  const { tier } = useMe();
  return (
    <Card className="py-2">
      {(Object.keys(PERKS) as Perk[]).map((perk) => (
        <ListRow
          key={perk}
          icon={ICONS[perk]}
          title={t(`points.perk.${perk}`)}
          hint={t('points.perkTier', {
            tier: t(`common.tier.${PERKS[perk]}`),
            count: TIER_POINTS[PERKS[perk]],
          })}
          aside={
            hasPerk(tier, perk) ? (
              <Tag icon="check" label={t('points.unlocked')} />
            ) : (
              <Tag tone="grey" icon="lock" label={t('points.locked')} />
            )
          }
        />
      ))}
    </Card>
  );
}

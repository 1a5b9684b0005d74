import { api, type Offer } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SplitFooter } from '@/components/shared/SplitFooter';
import { Card, ConfirmDialog, Tag, Text, type SheetAction, type Tint } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { daysOf, stageOf, type OfferStage } from './offerWords';

const TINTS: Record<OfferStage, Tint> = {
  draft: 'grey',
  scheduled: 'peach',
  live: 'mint',
  ended: 'grey',
};

/** An offer as its owner sees it. A running one can be ended, and any other deleted. */
export function ManagedOffer({ offer }: { offer: Offer }): ReactElement {
  const nav = useNav();
  const [asking, setAsking] = useState(false);
  const { id, venueId, title, text, minMatch } = offer;
  const stage = stageOf(offer);
  const closing = stage === 'live' ? 'end' : 'remove';
  const close = useWrite(closing === 'end' ? api.endOffer : api.deleteOffer);
  const confirm = async (): Promise<void> => {
    await close.run({ params: { id } });
    setAsking(false);
  };
  const edit: SheetAction = {
    icon: 'edit-3',
    label: t('common.edit'),
    onPress: () => nav.navigate('OfferForm', { venueId, offerId: id }),
  };
  const ask: SheetAction = {
    icon: closing === 'end' ? 'stop-circle' : 'trash-2',
    label: t(`owners.offers.${closing}.action`),
    danger: true,
    onPress: () => setAsking(true),
  };
  const audience =
    minMatch === 0
      ? t('owners.offers.everyone')
      : t('owners.offers.audience', { percent: minMatch });
  return (
    <Card role="article" padded={false}>
      <View className="gap-1 p-4">
        <View className="flex-row items-start gap-3">
          <Text variant="name" className="min-w-0 flex-1">
            {title}
          </Text>
          <Tag tone={TINTS[stage]} label={t(`owners.offers.status.${stage}`)} />
        </View>
        {text !== '' && <Text>{text}</Text>}
        <Text variant="caption">{joinFacts(daysOf(offer), audience)}</Text>
      </View>
      <SplitFooter actions={stage === 'ended' ? [ask] : [edit, ask]} />
      <ConfirmDialog
        danger
        visible={asking}
        onClose={() => setAsking(false)}
        title={t(`owners.offers.${closing}.title`)}
        message={t(`owners.offers.${closing}.message`)}
        confirmLabel={t(`owners.offers.${closing}.confirm`)}
        busy={close.pending}
        onConfirm={() => void confirm()}
      />
    </Card>
  );
}

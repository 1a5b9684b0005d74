import { api, TEXT_LIMITS, type Offer, type OfferBody } from '@food/core';
import { addDays } from 'date-fns/addDays';
import { useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { DayField } from '@/components/owners/DayField';
import { dayOfDate } from '@/components/owners/days';
import { Editing } from '@/components/owners/Editing';
import { stageOf } from '@/components/owners/offerWords';
import {
  Button,
  Card,
  Field,
  FieldNote,
  FormProblem,
  LeaveGuard,
  leaveSaved,
  Screen,
} from '@/components/shared';
import { useEditForm } from '@/components/shared/Form';
import { useRead, useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';
import { showToast } from '@/stores/toast';

type Values = Record<Exclude<keyof OfferBody, 'status'>, string>;

/** A new offer runs for a week from today. */
function valuesOf(offer: Offer | undefined): Values {
  const today = new Date();
  return {
    title: offer?.title ?? '',
    text: offer?.text ?? '',
    startsAt: offer?.firstDay ?? dayOfDate(today),
    endsAt: offer?.lastDay ?? dayOfDate(addDays(today, 6)),
    minMatch: String(offer?.minMatch ?? 0),
  };
}

/** A day that was not changed keeps the instant that it had. */
function bodyOf(values: Values, status: OfferBody['status'], offer: Offer | undefined): OfferBody {
  return {
    ...values,
    status,
    startsAt: values.startsAt === offer?.firstDay ? offer.startsAt : values.startsAt,
    endsAt: values.endsAt === offer?.lastDay ? offer.endsAt : values.endsAt,
    minMatch: Number(values.minMatch.normalize('NFKC').replace('%', '')),
  };
}

function OfferForm({ venueId, offer }: { venueId: string; offer?: Offer }): ReactElement {
  const nav = useNav();
  const save = useWrite(offer ? api.editOffer : api.createOffer, { errors: 'form' });
  const form = useEditForm(valuesOf(offer), save.error);
  const [sending, setSending] = useState<OfferBody['status']>();
  const scroller = useRef<ScrollView>(null);
  const { values } = form;
  const published = offer?.status === 'live';

  const submit = async (status: OfferBody['status']): Promise<void> => {
    setSending(status);
    const body = bodyOf(values, status, offer);
    const result = await save.run({ params: { id: offer?.id ?? venueId }, body });
    if (result.ok) {
      showToast(t(`owners.offers.saved.${stageOf(result.answer)}`));
      leaveSaved(nav);
    } else if (result.error.fields.title ?? result.error.fields.text) {
      scroller.current?.scrollTo({ y: 0 });
    } else {
      scroller.current?.scrollToEnd();
    }
  };
  const button = (status: OfferBody['status'], label: string): ReactElement => (
    <Button
      variant={status === 'draft' ? 'secondary' : 'primary'}
      label={label}
      busy={save.pending && sending === status}
      disabled={save.pending}
      onPress={() => void submit(status)}
      className="flex-1"
    />
  );

  return (
    <Screen
      title={t(offer ? 'owners.offers.edit' : 'owners.offers.new')}
      scrollRef={scroller}
      footer={
        <>
          <FormProblem form={form} />
          <View className="flex-row gap-2">
            {!published && button('draft', t('owners.offers.form.draft'))}
            {button('live', t(published ? 'common.save' : 'owners.offers.form.publish'))}
          </View>
        </>
      }
    >
      <Card className="gap-3">
        <Field
          label={t('owners.offers.form.title')}
          limit={TEXT_LIMITS.offerTitle}
          {...form.field('title')}
        />
        <Field
          multiline
          label={t('owners.offers.form.text')}
          limit={TEXT_LIMITS.offerText}
          {...form.field('text')}
        />
        <Field
          inputMode="numeric"
          selectTextOnFocus
          label={t('owners.offers.form.minMatch')}
          hint={t('owners.offers.form.minMatchHint')}
          {...form.field('minMatch')}
        />
      </Card>
      <Card className="gap-3">
        <DayField
          label={t('owners.offers.form.firstDay')}
          day={values.startsAt}
          onChange={(day) => form.set('startsAt', day)}
          error={form.errorOf('startsAt')}
        />
        <DayField
          label={t('owners.offers.form.lastDay')}
          day={values.endsAt}
          onChange={(day) => form.set('endsAt', day)}
          error={form.errorOf('endsAt')}
        />
        <FieldNote hint={t('owners.offers.form.daysHint')} />
      </Card>
      <LeaveGuard when={form.dirty} />
    </Screen>
  );
}

export default function OfferFormScreen(): ReactElement {
  const { venueId, offerId } = useParams('OfferForm');
  const read = useRead(api.getOffer, { params: { id: offerId ?? '' } }, { enabled: !!offerId });
  // Only the owner is given a venue's statistics, which the screen before has usually read.
  const owned = useRead(api.venueStatistics, { params: { id: venueId } }, { enabled: !offerId });
  if (!offerId) {
    return (
      <Editing title={t('owners.offers.new')} read={owned}>
        {() => <OfferForm venueId={venueId} />}
      </Editing>
    );
  }
  return (
    <Editing title={t('owners.offers.edit')} read={read}>
      {(offer) => <OfferForm venueId={venueId} offer={offer} />}
    </Editing>
  );
}

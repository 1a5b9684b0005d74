import { api, TEXT_LIMITS, type VenueDetail } from '@food/core';
import { useState, type ReactElement } from 'react';
import { useVenue } from '@/components/owners/Editing';
import { FactFields } from '@/components/places/FactFields';
import { usePinQuestion } from '@/components/places/usePinQuestion';
import { useVenueChanges } from '@/components/places/useVenueChanges';
import { VenueFields } from '@/components/places/VenueFields';
import {
  Button,
  Card,
  Field,
  FormProblem,
  LeaveGuard,
  leaveSaved,
  Loaded,
  Notice,
  Screen,
  SkeletonRows,
} from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';
import { showToast } from '@/stores/toast';

function SuggestionForm({ venue }: { venue: VenueDetail }): ReactElement {
  const nav = useNav();
  const suggest = useWrite(api.suggestChange, { errors: 'form' });
  const edit = useVenueChanges(venue, suggest.error);
  const [note, setNote] = useState('');
  const { submit, question } = usePinQuestion(edit.details, async (details) => {
    const changes = edit.changes(details);
    const result =
      changes && (await suggest.run({ params: { id: venue.id }, body: { ...changes, note } }));
    if (!result?.ok) return;
    showToast(t('venue.suggest.sent'));
    leaveSaved(nav);
  });
  return (
    <Screen
      title={t('venue.suggest.action')}
      footer={
        <>
          <FormProblem form={{ problem: edit.problem ?? suggest.error?.message }} />
          <Button label={t('venue.suggest.send')} busy={suggest.pending} onPress={submit} />
        </>
      }
    >
      <Notice icon="info">{t('venue.suggest.intro')}</Notice>
      <VenueFields form={edit.details} flags={false} />
      <FactFields contacts form={edit.facts} />
      <Card>
        <Field
          multiline
          label={t('venue.suggest.note')}
          limit={TEXT_LIMITS.reason}
          value={note}
          onChangeText={setNote}
          error={suggest.fields.note}
        />
      </Card>
      {question}
      <LeaveGuard when={edit.dirty || note !== ''} />
    </Screen>
  );
}

export default function SuggestChangeScreen(): ReactElement {
  const read = useVenue(useParams('SuggestChange').id);
  if (read.data) return <SuggestionForm venue={read.data} />;
  return (
    <Screen title={t('venue.suggest.action')}>
      <Loaded read={read} skeleton={<SkeletonRows count={3} />}>
        {() => null}
      </Loaded>
    </Screen>
  );
}

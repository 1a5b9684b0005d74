import { api, type VenueCard } from '@food/core';
import { useState, type ReactElement } from 'react';
import { useVenue } from '@/components/owners/Editing';
import { ProofField, type Proof } from '@/components/owners/ProofField';
import { ChoiceField } from '@/components/shared/ChoiceField';
import { VenuePicker } from '@/components/posts/VenuePicker';
import {
  Button,
  Card,
  FormProblem,
  LeaveGuard,
  leaveSaved,
  Notice,
  ProgressBar,
  Screen,
  useForm,
} from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';
import { useUploads } from '@/lib/useUploads';
import { showToast } from '@/stores/toast';

export default function ClaimScreen(): ReactElement {
  const nav = useNav();
  const params = useParams('Claim');
  const [picked, setPicked] = useState<VenueCard>();
  const [picking, setPicking] = useState(false);
  const venueId = picked?.id ?? params.venueId;
  const venue = useVenue(venueId);
  const uploads = useUploads('proof');
  const claim = useWrite(api.claimVenue, { errors: 'form', refresh: 'later' });
  const form = useForm({ proofPath: null as Proof | null }, claim.error);
  const proof = form.values.proofPath;
  const busy = Boolean(uploads.progress) || claim.pending;
  const obstacle = venue.data?.claimed
    ? t('owners.claim.taken')
    : venue.data?.claimPending
      ? t('owners.claim.waiting')
      : undefined;

  const submit = async (id: string, file: Proof): Promise<void> => {
    claim.reset();
    const [proofPath] = (await uploads.send([file])) ?? [];
    if (!proofPath) return;
    const result = await claim.run({ params: { id }, body: { proofPath } });
    if (result.ok) {
      showToast(t('owners.claim.sent'));
      leaveSaved(nav);
    } else if (result.error.fields.proofPath) {
      uploads.forget();
    }
  };

  return (
    <Screen
      title={t('owners.claim.title')}
      footer={
        <>
          <FormProblem form={form} />
          {uploads.progress && <ProgressBar value={uploads.progress[0] ?? 0} />}
          <Button
            label={t('owners.claim.submit')}
            disabled={!venueId || !proof || Boolean(obstacle)}
            busy={busy}
            onPress={() => venueId && proof && void submit(venueId, proof)}
          />
        </>
      }
    >
      <Card className="gap-4">
        <ChoiceField
          label={t('owners.claim.place')}
          icon="map-pin"
          chosen={(venue.data ?? picked)?.name}
          placeholder={t('owners.claim.choosePlace')}
          onPress={() => setPicking(true)}
          error={obstacle ?? venue.error?.message}
          disabled={busy}
        />
        <ProofField
          proof={proof}
          onChange={(next) => {
            uploads.clearError();
            form.set('proofPath', next);
          }}
          error={uploads.error ?? form.errorOf('proofPath')}
          disabled={busy}
        />
      </Card>
      <Notice icon="info">{t('owners.claim.consequence')}</Notice>
      <VenuePicker
        title={t('owners.claim.choosePlace')}
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={(chosen) => {
          claim.reset();
          setPicked(chosen);
        }}
      />
      <LeaveGuard when={form.dirty} />
    </Screen>
  );
}

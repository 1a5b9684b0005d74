import { api, TEXT_LIMITS, textLength, type ReportTarget } from '@food/core';
import { useState, type ReactElement } from 'react';
import { Button, Field, FormProblem, Pill, PillRow, Sheet, Text } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

const OF_WRITING = ['spam', 'abuse', 'offensive', 'other'] as const;
const CAUSES = {
  post: OF_WRITING,
  comment: OF_WRITING,
  reply: OF_WRITING,
  list: OF_WRITING,
  dish: ['notServed', 'duplicate', 'spam', 'offensive', 'other'],
  review: ['fake', ...OF_WRITING],
  profile: ['impostor', ...OF_WRITING],
  venue: ['closed', 'wrong', 'duplicate', 'offensive', 'other'],
} as const;
type Cause = (typeof CAUSES)[ReportTarget][number];

/** Leaves room in the reason for the cause that goes before it. */
const DETAILS_LIMIT = { min: 0, max: TEXT_LIMITS.reason.max - 50 };

interface Props {
  targetType: ReportTarget;
  targetId: string;
  visible: boolean;
  onClose: () => void;
}

function ReportForm({ targetType, targetId, visible, onClose }: Props): ReactElement {
  const [cause, setCause] = useState<Cause | null>(null);
  const [details, setDetails] = useState('');
  const send = useWrite(api.createReport, { errors: 'form' });
  const tooLong = textLength(details) > DETAILS_LIMIT.max;
  const reason = [cause && cause !== 'other' && t(`moderation.cause.${cause}`), details.trim()]
    .filter(Boolean)
    .join(': ');
  const submit = async (): Promise<void> => {
    if (!(await send.run({ body: { targetType, targetId, reason } })).ok) return;
    onClose();
    showToast(t('moderation.report.sent'));
  };
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t(`moderation.report.title.${targetType}`)}
      footer={
        <>
          <FormProblem form={{ problem: send.error?.message }} />
          <Button
            label={t('moderation.report.send')}
            disabled={!reason || tooLong}
            busy={send.pending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Text tone="ink-muted">{t('moderation.report.hint')}</Text>
      <PillRow wrap single label={t('moderation.report.cause')}>
        {CAUSES[targetType].map((option) => (
          <Pill
            key={option}
            label={t(`moderation.cause.${option}`)}
            selected={option === cause}
            onPress={() => setCause(option)}
          />
        ))}
      </PillRow>
      <Field
        multiline
        label={t(cause === 'other' ? 'moderation.report.explain' : 'moderation.report.details')}
        value={details}
        onChangeText={setDetails}
        limit={DETAILS_LIMIT}
      />
    </Sheet>
  );
}

/** Closing it keeps what was typed. Lists recycle their rows, so the form belongs to its target. */
export function ReportSheet(props: Props): ReactElement {
  return <ReportForm key={props.targetId} {...props} />;
}

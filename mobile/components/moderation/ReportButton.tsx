import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/shared';
import { t } from '@/lib/i18n';
import { ReportSheet } from './ReportSheet';

interface Props {
  targetType: 'review' | 'reply';
  reviewId: string;
}

/** The flag at the end of a row. */
export function ReportButton({ targetType, reviewId }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        plain
        icon="flag"
        tone="ink-muted"
        label={t(targetType === 'review' ? 'owners.reportReview' : 'moderation.report.title.reply')}
        onPress={() => setOpen(true)}
        className="-my-3 -mr-3 ml-auto"
      />
      <ReportSheet
        targetType={targetType}
        targetId={reviewId}
        visible={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

import type { Answer, api } from '@food/core';
import { useState, type ReactElement } from 'react';
import { LeaveGuard, leaveSaved } from '@/components/shared';
import type { Preview } from '@/components/sharing/importPlan';
import { ImportReview } from '@/components/sharing/ImportReview';
import { ImportSource, type SourceDraft } from '@/components/sharing/ImportSource';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';
import { useBrowsing } from '@/stores/browsing';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';

export default function ImportScreen(): ReactElement {
  const { id } = useParams('ImportPlaces');
  const nav = useNav();
  const { homeCity } = useMe();
  const { city } = useBrowsing();
  const [draft, setDraft] = useState<SourceDraft>({ text: '', city: city ?? homeCity });
  const [preview, setPreview] = useState<Preview | null>(null);

  const finish = ({ added, skipped, rated, lists }: Answer<typeof api.importPlaces>): void => {
    const said = [
      t('lists.sharing.import.saved', { count: added }),
      skipped > 0 && t('lists.sharing.import.already', { count: skipped }),
      rated > 0 && t('lists.sharing.import.rated', { count: rated }),
    ];
    showToast(said.filter(Boolean).join(' '));
    leaveSaved(nav);
    const [first, second] = lists;
    if (second) nav.navigate('Lists', undefined, { pop: true });
    else if (first) nav.navigate('List', { id: first.id });
  };
  return (
    <>
      {preview ? (
        <ImportReview
          listId={id}
          preview={preview}
          onRestart={() => setPreview(null)}
          onSaved={finish}
        />
      ) : (
        <ImportSource draft={draft} onChange={setDraft} onRead={setPreview} />
      )}
      <LeaveGuard when={preview !== null || draft.text.trim() !== ''} />
    </>
  );
}

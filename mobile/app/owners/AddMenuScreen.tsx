import type { MenuPreview } from '@food/core';
import { useState, type ReactElement } from 'react';
import { MenuCheck } from '@/components/menus/MenuCheck';
import { MenuSource } from '@/components/menus/MenuSource';
import { Editing, NotYours, useVenue } from '@/components/owners/Editing';
import { LeaveGuard, Screen } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useParams } from '@/lib/navigation';

function Steps({ venueId }: { venueId: string }): ReactElement {
  const [text, setText] = useState('');
  const [preview, setPreview] = useState<MenuPreview | null>(null);
  return (
    <>
      {preview ? (
        <MenuCheck venueId={venueId} preview={preview} onChangeSource={() => setPreview(null)} />
      ) : (
        <MenuSource venueId={venueId} text={text} onChangeText={setText} onRead={setPreview} />
      )}
      <LeaveGuard when={text.trim() !== '' || preview !== null} />
    </>
  );
}

export default function AddMenuScreen(): ReactElement {
  const read = useVenue(useParams('AddMenu').venueId);
  const title = t('owners.menu.title');
  return (
    <Editing title={title} read={read}>
      {({ id, ownedByMe }) =>
        ownedByMe ? (
          <Steps venueId={id} />
        ) : (
          <Screen title={title}>
            <NotYours />
          </Screen>
        )
      }
    </Editing>
  );
}

import { api, type GuideLink } from '@food/core';
import { useState, type ReactElement } from 'react';
import { Button, ConfirmDialog, FormProblem, LinkButton, Sheet } from '@/components/shared';
import { LinkWithCode } from '@/components/shared/LinkWithCode';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

interface Props {
  listId: string;
  cityId: string | undefined;
  title: string;
  link: GuideLink | undefined;
  /** There is a page to share. */
  ready: boolean;
}

/** Makes, shows and withdraws the link of the page that is on screen. */
export function LinkFooter({ listId, cityId, title, link, ready }: Props): ReactElement {
  const params = { id: listId };
  const [shown, setShown] = useState({ url: '', visible: false });
  const [withdrawing, setWithdrawing] = useState(false);
  const make = useWrite(api.makeGuideLink, { errors: 'form' });
  const withdraw = useWrite(api.withdrawGuideLink);

  const show = async (): Promise<void> => {
    if (link) {
      setShown({ url: link.url, visible: true });
      return;
    }
    const made = await make.run({ params, body: { cityId } });
    if (made.ok) setShown({ url: made.answer.url, visible: true });
  };
  const confirm = async (linkId: string): Promise<void> => {
    const { ok } = await withdraw.run({ params, query: { linkId } });
    setWithdrawing(false);
    if (ok) showToast(t('lists.sharing.link.withdrawn'));
  };
  return (
    <>
      <FormProblem form={{ problem: make.error?.message }} />
      <Button
        icon="link"
        label={t(link ? 'lists.sharing.link.show' : 'lists.sharing.link.make')}
        disabled={!ready}
        busy={make.pending}
        onPress={() => void show()}
      />
      {link && (
        <LinkButton
          tone="danger"
          label={t('lists.sharing.link.withdraw')}
          className="self-center"
          onPress={() => setWithdrawing(true)}
        />
      )}
      <Sheet
        title={title}
        visible={shown.visible}
        onClose={() => setShown({ ...shown, visible: false })}
      >
        <LinkWithCode url={shown.url} title={title} />
      </Sheet>
      <ConfirmDialog
        danger
        visible={withdrawing}
        title={t('lists.sharing.link.withdrawTitle')}
        message={t('lists.sharing.link.withdrawMessage')}
        confirmLabel={t('lists.sharing.link.withdrawConfirm')}
        busy={withdraw.pending}
        onClose={() => setWithdrawing(false)}
        onConfirm={() => link && void confirm(link.id)}
      />
    </>
  );
}

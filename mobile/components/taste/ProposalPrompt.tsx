import { api, type TasteSuggestion } from '@food/core';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { Icon, Text, Touch } from '@/components/shared';
import { useRead } from '@/lib/api';
import { refreshRoute } from '@/lib/api/cache';
import { t } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { ProposalSheet, proposalTitle } from './ProposalSheet';

/** One line that opens a proposed change of the sliders. Without one it draws nothing. */
export function ProposalPrompt({ className }: { className?: string }): ReactElement {
  const stored = useMe().taste;
  const { data } = useRead(api.tasteSuggestion, {});
  // An answer ends the proposal while its sheet is still leaving.
  const [shown, setShown] = useState<TasteSuggestion | null>(null);
  const [open, setOpen] = useState(false);
  const show = (suggestion: TasteSuggestion): void => {
    // Accepting saves the whole profile, which another device may have changed.
    void refreshRoute(api.getMe);
    setShown(suggestion);
    setOpen(true);
  };
  return (
    <>
      {data?.taste && (
        <Touch
          onPress={() => show(data)}
          className={clsx(
            'min-h-11 flex-row items-center gap-2.5 rounded-control bg-mint px-3 py-1.5',
            className,
          )}
        >
          <Icon name="sliders" size={18} tone="brand-deep" />
          <Text variant="label" tone="brand-deep" className="flex-1">
            {proposalTitle(data.moves)}
          </Text>
          <Text tone="brand-deep">{t('taste.proposal.open')}</Text>
        </Touch>
      )}
      {shown && stored && (
        <ProposalSheet
          suggestion={shown}
          stored={stored}
          visible={open}
          onClose={() => setOpen(false)}
          onClosed={() => setShown(null)}
        />
      )}
    </>
  );
}

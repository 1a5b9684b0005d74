import { useState, type ReactElement } from 'react';
import { EmptyState, IconButton, SearchField } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useSettled } from '@/lib/useSettled';

interface ReviewSearch {
  /** The words, once the typing has paused. */
  q: string;
  searching: boolean;
  close: () => void;
  /** For the screen's header. It opens and closes the field. */
  button: ReactElement;
  field: ReactElement | false;
}

export function useReviewSearch(): ReviewSearch {
  const [words, setWords] = useState<string | null>(null);
  const searching = words !== null;
  return {
    q: useSettled(words?.trim() ?? ''),
    searching,
    close: () => setWords(null),
    button: (
      <IconButton
        icon={searching ? 'x' : 'search'}
        label={t(searching ? 'reviews.filter.closeSearch' : 'reviews.filter.search')}
        onPress={() => setWords(searching ? null : '')}
      />
    ),
    field: searching && (
      <SearchField
        autoFocus
        label={t('reviews.filter.search')}
        value={words}
        onChangeText={setWords}
        className="px-4 pt-3"
      />
    ),
  };
}

export function NothingFound(): ReactElement {
  return (
    <EmptyState
      icon="search"
      title={t('reviews.diner.notFound')}
      hint={t('reviews.diner.notFoundHint')}
    />
  );
}

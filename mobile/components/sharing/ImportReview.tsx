import { api, type Answer } from '@food/core';
import { useState, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  FormProblem,
  IconButton,
  PagedList,
  Pill,
  PillRow,
  Screen,
} from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import {
  importBody,
  type ImportOptions,
  type Outcome,
  type PlannedEntry,
  type Preview,
} from './importPlan';
import { ImportRow, OutcomeSheet } from './ImportRow';
import { ImportSummary } from './ImportSummary';

/** By what the preview found, so that a row stays where it is when the diner decides it. */
const VIEWS = {
  all: () => true,
  unsure: ({ entry }: PlannedEntry) => entry.candidates.length > 0,
  missing: ({ entry }: PlannedEntry) => !entry.venue && entry.candidates.length === 0,
};
type ViewName = keyof typeof VIEWS;
const VIEW_NAMES = Object.keys(VIEWS) as ViewName[];

/** The whole preview is on the phone already. */
const ONE_PAGE = {
  error: null,
  refreshing: false,
  refresh: () => undefined,
  hasMore: false,
  loadingMore: false,
  moreError: null,
  loadMore: () => undefined,
};

interface Props {
  listId: string;
  preview: Preview;
  onRestart: () => void;
  onSaved: (answer: Answer<typeof api.importPlaces>) => void;
}

export function ImportReview({ listId, preview, onRestart, onSaved }: Props): ReactElement {
  const [outcomes, setOutcomes] = useState<Outcome[]>(() =>
    preview.entries.map(({ venue }) => venue),
  );
  const [options, setOptions] = useState<ImportOptions>({ keepLists: false, useStars: false });
  const [view, setView] = useState<ViewName>('all');
  const [asking, setAsking] = useState({ at: 0, visible: false });
  const save = useWrite(api.importPlaces, { errors: 'form' });
  const planned = preview.entries.map((entry, at) => ({
    at,
    entry,
    outcome: outcomes[at] ?? null,
  }));
  const kept = planned.filter(({ outcome }) => outcome !== 'skip');
  const asked = planned[asking.at];

  const submit = async (): Promise<void> => {
    const result = await save.run({ params: { id: listId }, body: importBody(planned, options) });
    if (result.ok) onSaved(result.answer);
  };
  const views = VIEW_NAMES.map((name) => ({
    name,
    count: planned.filter(VIEWS[name]).length,
  })).filter(({ name, count }) => name === 'all' || (count > 0 && count < planned.length));
  const header = (
    <>
      <ImportSummary preview={preview} kept={kept} options={options} onChange={setOptions} />
      {views.length > 1 && (
        <PillRow wrap single label={t('lists.sharing.import.show')}>
          {views.map(({ name, count }) => (
            <Pill
              key={name}
              label={t(`lists.sharing.import.views.${name}`, { count })}
              selected={name === view}
              onPress={() => setView(name)}
            />
          ))}
        </PillRow>
      )}
    </>
  );
  const footer = (
    <>
      <FormProblem form={{ problem: save.error?.message }} />
      <Button
        label={t('lists.sharing.import.save', { count: kept.length })}
        disabled={kept.length === 0}
        busy={save.pending}
        onPress={() => void submit()}
      />
    </>
  );
  return (
    <Screen
      scroll={false}
      title={t('lists.sharing.import.title')}
      action={
        <IconButton icon="rotate-ccw" label={t('lists.sharing.import.again')} onPress={onRestart} />
      }
      footer={footer}
    >
      <PagedList
        pages={{ ...ONE_PAGE, data: planned.filter(VIEWS[view]) }}
        refreshControl={undefined}
        gap={8}
        header={header}
        keyOf={({ at }) => String(at)}
        renderItem={(one) => (
          <ImportRow planned={one} onPress={() => setAsking({ at: one.at, visible: true })} />
        )}
        empty={
          <EmptyState
            icon="file-text"
            title={t('lists.sharing.import.noneToShow')}
            action={{ label: t('lists.sharing.import.again'), onPress: onRestart }}
          />
        }
      />
      {asked && (
        <OutcomeSheet
          planned={asked}
          visible={asking.visible}
          onClose={() => setAsking({ ...asking, visible: false })}
          onChoose={(outcome) =>
            setOutcomes(outcomes.map((old, at) => (at === asked.at ? outcome : old)))
          }
        />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { Card, Notice, ProgressBar, Text, ToggleRow } from '@/components/shared';
import { t } from '@/lib/i18n';
import {
  ratingsIn,
  venueOf,
  type ImportOptions,
  type PlannedEntry,
  type Preview,
} from './importPlan';

const FILES_SHOWN = 5;
const LISTS_SHOWN = 6;

interface Props {
  preview: Preview;
  kept: PlannedEntry[];
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

export function ImportSummary({ preview, kept, options, onChange }: Props): ReactElement {
  const { leftOut, unreadFiles } = preview;
  const matched = kept.filter(venueOf).length;
  const names = kept.length - matched;
  const starred = ratingsIn(kept).length;
  const lists = [...new Set(kept.flatMap(({ entry }) => entry.lists))];
  const reviewed = kept.some(({ entry }) => !entry.wanted || entry.stars !== null);
  return (
    <>
      <Card className="gap-2">
        <Text variant="section">
          {t('lists.sharing.import.found', { matched, total: kept.length })}
        </Text>
        <ProgressBar
          value={matched / Math.max(kept.length, 1)}
          label={t('lists.sharing.import.title')}
        />
        <Text>
          {[
            t('lists.sharing.import.nothingSaved'),
            names > 0 && t('lists.sharing.import.namesKept', { count: names }),
            leftOut > 0 && t('lists.sharing.import.leftOut', { count: leftOut }),
            reviewed && t('lists.sharing.import.reviewedHint'),
          ]
            .filter(Boolean)
            .join(' ')}
        </Text>
        {lists.length > 1 && (
          <ToggleRow
            label={t('lists.sharing.import.keepLists', { count: lists.length })}
            hint={t('lists.sharing.import.keepListsHint', {
              names:
                lists.slice(0, LISTS_SHOWN).join(', ') + (lists.length > LISTS_SHOWN ? '…' : ''),
            })}
            value={options.keepLists}
            onChange={(keepLists) => onChange({ ...options, keepLists })}
          />
        )}
        {starred > 0 && (
          <ToggleRow
            label={t('lists.sharing.import.useStars', { count: starred })}
            hint={t('lists.sharing.import.useStarsHint')}
            value={options.useStars}
            onChange={(useStars) => onChange({ ...options, useStars })}
          />
        )}
      </Card>
      {unreadFiles.slice(0, FILES_SHOWN).map((file) => (
        <Notice key={file} tone="peach" icon="alert-triangle">
          {t('lists.sharing.import.unread', { file })}
        </Notice>
      ))}
    </>
  );
}

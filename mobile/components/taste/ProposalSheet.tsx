import {
  api,
  type SliderMove,
  type Taste,
  type TasteProfile,
  type TasteSuggestion,
} from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DISH_ICON } from '@/components/match/DishRow';
import { MatchLabel } from '@/components/match/MatchBadge';
import { ValueBar } from '@/components/match/ValueBar';
import { listed } from '@/components/match/words';
import { Button, Notice, Photo, Sheet, Text } from '@/components/shared';
import { useWrite, write } from '@/lib/api';
import { formatAverage, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { BestMatchPreview } from './BestMatchPreview';

const nameOf = ({ dimension }: SliderMove): string => t(`common.dimension.${dimension}`);

export function proposalTitle([move, ...others]: SliderMove[]): string {
  return move && others.length === 0
    ? t(`taste.proposal.${move.direction}.${move.dimension}`)
    : t('taste.proposal.several');
}

function evidenceWords({ moves, favouriteCount }: TasteSuggestion): string {
  const averages = moves.map((move) =>
    t('taste.proposal.average', { dimension: nameOf(move), value: formatAverage(move.average) }),
  );
  const values = listed(moves.map(({ from }) => from));
  return [
    t('taste.proposal.evidence', { favourites: favouriteCount, averages: listed(averages) }),
    t('taste.proposal.sliders', { count: moves.length, values }),
  ].join(' ');
}

/** The saved profile with these sliders alone at one end of their moves. */
function movedTo(
  end: 'from' | 'to',
  moves: SliderMove[],
  stored: TasteProfile,
): TasteProfile & { knownDietary: TasteProfile['dietary'] } {
  const values: Partial<Taste> = {};
  for (const move of moves) values[move.dimension] = move[end];
  return { ...stored, ...values, knownDietary: stored.dietary };
}

function moveBack(moves: SliderMove[]): void {
  const stored = useSession.getState().me?.taste;
  if (stored) void write(api.saveTaste, { body: movedTo('from', moves, stored) });
}

function Favourite({ dish, percentAfter }: TasteSuggestion['examples'][number]): ReactElement {
  const { percent } = dish.match;
  return (
    <View accessible className="flex-row items-center gap-3">
      <Photo
        path={dish.photoPath}
        size="thumb"
        icon={DISH_ICON}
        className="h-12 w-12 rounded-tag"
      />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {dish.name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {joinFacts(
            t('taste.mine.stars', { stars: dish.myRating }),
            percent === null ? dish.venue.name : t('taste.proposal.was', { percent }),
          )}
        </Text>
      </View>
      {percentAfter !== null && (
        <MatchLabel item={{ ...dish, match: { percent: percentAfter, estimate: false } }} />
      )}
    </View>
  );
}

interface Props {
  suggestion: TasteSuggestion;
  stored: TasteProfile;
  visible: boolean;
  onClose: () => void;
  onClosed: () => void;
}

/** Closing it decides nothing. */
export function ProposalSheet({ suggestion, stored, ...sheet }: Props): ReactElement {
  const { moves, examples } = suggestion;
  const save = useWrite(api.saveTaste, { errors: 'form' });
  const decline = useWrite(api.declineSuggestion, { errors: 'form' });
  const proposed = movedTo('to', moves, stored);
  const accept = async (): Promise<void> => {
    decline.reset();
    if (!(await save.run({ body: proposed })).ok) return;
    sheet.onClose();
    const undo = { label: t('common.undo'), lasting: true, onPress: () => moveBack(moves) };
    showToast(t('match.setup.saved'), undo);
  };
  const keep = async (): Promise<void> => {
    save.reset();
    if (!(await decline.run({ body: { moves } })).ok) return;
    sheet.onClose();
    showToast(t('taste.proposal.kept'));
  };

  const [only] = moves.length === 1 ? moves : [];
  const problem = save.error ?? decline.error;
  const footer = (
    <>
      {problem && <Notice tone="danger">{problem.message}</Notice>}
      <Button
        label={
          only
            ? t('taste.proposal.acceptOne', { dimension: nameOf(only), to: only.to })
            : t('taste.proposal.acceptAll', { total: moves.length })
        }
        busy={save.pending}
        disabled={decline.pending}
        onPress={() => void accept()}
      />
      <Button
        variant="secondary"
        label={t('taste.proposal.keep', { count: moves.length })}
        busy={decline.pending}
        disabled={save.pending}
        onPress={() => void keep()}
      />
    </>
  );
  return (
    <Sheet {...sheet} title={proposalTitle(moves)} footer={footer}>
      <Text>{evidenceWords(suggestion)}</Text>
      {moves.map((move) => (
        <ValueBar
          key={move.dimension}
          name={nameOf(move)}
          spoken={t('taste.proposal.spokenMove', { ...move, dimension: nameOf(move) })}
          value={move.to}
          mark={move.from}
        >
          <Text variant="label">{t('taste.proposal.move', { from: move.from, to: move.to })}</Text>
        </ValueBar>
      ))}
      {examples.map((example) => (
        <Favourite key={example.dish.id} {...example} />
      ))}
      {examples.every(({ percentAfter }) => percentAfter === null) && (
        <BestMatchPreview taste={proposed} title={t('taste.proposal.best')} />
      )}
    </Sheet>
  );
}

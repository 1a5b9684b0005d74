import { GOOD_MATCH, type DishRef, type VenueRef, hasConflict, type DishDiet } from '@food/core';
import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touch } from '@/components/shared';
import { t } from '@/lib/i18n';
import { colors, shadows } from '@/lib/theme';
import { WhySheet, type WhyTarget } from './WhySheet';
import { matchWords } from './words';

const GREAT_MATCH = 85;
const FAIR_MATCH = 50;

const LOOKS = {
  great: { ground: 'bg-brand-deep', ink: 'white' },
  good: { ground: 'bg-mint', ink: 'brand-deep' },
  fair: { ground: 'bg-peach', ink: 'ember-deep' },
  faint: { ground: 'bg-field', ink: 'ink-muted' },
  estimate: { ground: 'border border-dashed border-ink-muted bg-card', ink: 'ink-body' },
} as const;

function lookOf({ percent, estimate }: VenueRef['match']): keyof typeof LOOKS {
  if (percent === null) return 'faint';
  if (estimate) return 'estimate';
  if (percent >= GREAT_MATCH) return 'great';
  if (percent >= GOOD_MATCH) return 'good';
  return percent >= FAIR_MATCH ? 'fair' : 'faint';
}

interface Wording {
  /** "90% match" rather than "90%". */
  long?: boolean;
  /** For a detail screen, where it also invites the question. */
  large?: boolean;
  /** Rings it, so that it stands out from a picture of its own colour. */
  onPicture?: boolean;
}

/** The badge's look alone, for use inside something that can be pressed. */
export function MatchLabel({
  item,
  long = false,
  large = false,
  onPicture = large,
}: Wording & { item: Pick<VenueRef, 'match' | 'fit'> & Partial<DishDiet> }): ReactElement {
  const look = hasConflict({ diet: item.diet ?? {} }) ? 'faint' : lookOf(item.match);
  const words = matchWords(item, long || large);
  const invites = large && item.match.percent !== null;
  return (
    <View
      className={clsx(
        'max-w-full overflow-hidden rounded-full',
        look !== 'estimate' && onPicture && 'border-2 border-card',
        large ? 'px-4 py-2' : 'px-2.5 py-1',
        LOOKS[look].ground,
      )}
      style={onPicture && shadows.card}
    >
      {look === 'great' && (
        <LinearGradient
          colors={[colors.brand, colors['brand-deep']]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Text variant={large ? 'label' : 'tag'} tone={LOOKS[look].ink} className="text-center">
        {invites ? t('match.badge.withWhy', { match: words }) : words}
      </Text>
    </View>
  );
}

type Props = Wording & { className?: string } & (
    { venue: VenueRef; dish?: undefined } | { dish: DishRef; venue?: undefined }
  );

/** A button that opens the reasons for the match. It must not stand inside another. */
export function MatchBadge({ venue, dish, className, ...wording }: Props): ReactElement {
  // A list may recycle the badge, so the sheet keeps what was pressed.
  const [asked, setAsked] = useState<WhyTarget | null>(null);
  const [open, setOpen] = useState(false);
  const item = venue ?? dish;
  return (
    <>
      <Touch
        label={t('match.badge.opensWhy', { match: matchWords(item, true), name: item.name })}
        onPress={() => {
          setAsked({ kind: venue ? 'venue' : 'dish', item });
          setOpen(true);
        }}
        className={clsx('min-h-11 min-w-11 shrink items-center justify-center', className)}
      >
        <MatchLabel item={item} {...wording} />
      </Touch>
      {asked && (
        <WhySheet
          target={asked}
          visible={open}
          onClose={() => setOpen(false)}
          onClosed={() => setAsked(null)}
        />
      )}
    </>
  );
}

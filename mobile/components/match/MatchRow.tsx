import type { ArtName, VenueRef } from '@food/core';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CuisineArt, Photo, Text, Touch, type IconName } from '@/components/shared';
import { useCramped } from '@/lib/useCramped';
import { useListedNeeds } from './DietNotes';
import { BadgeLine, FitNote, type Fitted } from './FitNote';
import { MatchLabel } from './MatchBadge';

/** What the name leaves free, by the number of buttons beside it. */
const CORNER_ROOM = ['', 'pr-8', 'pr-[76px]'];

/** What the callers of a venue's or a dish's row may set. */
export interface RowOptions {
  /** In place of the line of facts. */
  detail?: string;
  /** Before the photo, such as a rank. */
  leading?: ReactNode;
  /** For a picker: the whole row chooses, and its badge opens nothing. */
  onPress?: () => void;
}

interface Props extends RowOptions {
  item: VenueRef & Fitted;
  photoPath: string | null;
  /** Stands in where there is no photo: a venue's art, or else an icon. */
  art?: ArtName;
  icon?: IconName;
  onPress: () => void;
  /** A control beside the row. Left out, the match is shown as part of the row. */
  badge?: ReactNode;
  /** The badge stands beside `children` alone, and leaves the name and the facts the whole width. */
  badgeLow?: boolean;
  /** Buttons of 44 points at the top right, beside the name; where it is cramped, beside the badge. */
  corner?: ReactElement[];
  children?: ReactNode;
}

/** A photo, a name, facts and a match on one line. */
export function MatchRow({
  item,
  photoPath,
  art,
  icon,
  detail,
  leading,
  onPress,
  badge,
  badgeLow,
  corner = [],
  children,
}: Props): ReactElement {
  const cramped = useCramped();
  // Beside a badge there is room for a few words, and a venue's dietary options take more.
  const listed = useListedNeeds('diet' in item ? {} : item);
  const noteBelow =
    cramped || (!('diet' in item) && item.fit.unconfirmed.length + listed.length > 0);
  const low = badgeLow && !cramped;
  const wordy = item.match.estimate || item.fit.capped;
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Touch onPress={onPress} className="min-h-14 flex-1 flex-row items-center gap-3">
          {leading}
          {art && !photoPath ? (
            <CuisineArt name={art} className="h-14 w-14 rounded-control" />
          ) : (
            <Photo
              path={photoPath}
              size="thumb"
              icon={icon}
              className="h-14 w-14 rounded-control"
            />
          )}
          <View className="flex-1 gap-0.5">
            <Text
              variant="label"
              numberOfLines={2}
              className={CORNER_ROOM[cramped ? 0 : corner.length]}
            >
              {item.name}
            </Text>
            {Boolean(detail) && (
              <Text variant="caption" numberOfLines={2}>
                {detail}
              </Text>
            )}
            <View
              className={clsx(
                'justify-center gap-0.5',
                low && ['min-h-8', wordy ? 'pr-32' : 'pr-16'],
              )}
            >
              {children}
              {!noteBelow && <FitNote item={item} />}
            </View>
          </View>
          {!badge && !cramped && (
            <View className="max-w-[38%]">
              <MatchLabel item={item} />
            </View>
          )}
        </Touch>
        {badge && !cramped && (
          <View className={low ? 'absolute -bottom-1.5 right-0 max-w-32' : 'max-w-[38%]'}>
            {badge}
          </View>
        )}
      </View>
      {corner.length > 0 && !cramped && (
        <View className="absolute -right-2.5 -top-3 flex-row">{corner}</View>
      )}
      {cramped ? (
        <View className="flex-row items-start">
          <View className="flex-1">
            <BadgeLine item={item}>{badge || <MatchLabel item={item} />}</BadgeLine>
          </View>
          {corner}
        </View>
      ) : (
        noteBelow && (
          <View className={leading ? 'pl-[100px]' : 'pl-[68px]'}>
            <FitNote item={item} />
          </View>
        )
      )}
    </View>
  );
}

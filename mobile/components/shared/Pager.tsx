import { clsx } from 'clsx';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, ScrollView, View, type ViewStyle } from 'react-native';
import { t } from '@/lib/i18n';
import { Icon } from './Icon';
import { Tag } from './Tag';
import { Touch } from './Touch';

interface Props<Item> {
  items: readonly Item[];
  /** Draws one page, which fills `frame`. */
  page: (item: Item, frame: ViewStyle, index: number) => ReactElement;
  /** The pager's height, or its aspect ratio. */
  style: ViewStyle;
  /** Whether the pages are links. Those take the focus themselves, and get no arrows. */
  linked?: boolean;
}

function Arrow({
  side,
  onPress,
}: {
  side: 'previous' | 'next';
  onPress: () => void;
}): ReactElement {
  return (
    <Touch
      label={t(`common.pager.${side}`)}
      onPress={onPress}
      className={clsx(
        'absolute top-1/2 -mt-[22px] h-11 w-11 items-center justify-center',
        side === 'next' ? 'right-1' : 'left-1',
      )}
    >
      <View className="h-8 w-8 items-center justify-center rounded-full bg-card/90">
        <Icon name={side === 'next' ? 'chevron-right' : 'chevron-left'} size={18} />
      </View>
    </Touch>
  );
}

/** Photos, one swipe apart. Only the next one is drawn ahead. */
export function Pager<Item>({ items, page, style, linked }: Props<Item>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [shown, setShown] = useState(0);
  const count = items.length;
  const turnTo = (index: number): void => scroller.current?.scrollTo({ x: index * frame.width });
  return (
    <View
      className="bg-field"
      style={style}
      // A screen that another covers measures 0 on the web.
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width) setFrame({ width: layout.width, height: layout.height });
      }}
    >
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        scrollEnabled={count > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setShown(Math.round(nativeEvent.contentOffset.x / frame.width) || 0)
        }
        tabIndex={Platform.OS === 'web' && count > 1 && !linked ? 0 : undefined}
      >
        {items.map((item, index) => (
          <View key={index} style={frame}>
            {index <= shown + 1 && page(item, frame, index)}
          </View>
        ))}
      </ScrollView>
      {count > 1 && (
        <Tag
          tone="grey"
          label={t('common.pager.position', { number: shown + 1, count })}
          className="absolute right-3 top-3"
        />
      )}
      {!linked && shown > 0 && <Arrow side="previous" onPress={() => turnTo(shown - 1)} />}
      {!linked && shown < count - 1 && <Arrow side="next" onPress={() => turnTo(shown + 1)} />}
    </View>
  );
}

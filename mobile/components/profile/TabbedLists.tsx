import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedStyle,
  useScrollOffset,
} from 'react-native-reanimated';
import { useBottomClearance } from '@/components/shared';
import { Pane, type Scrollable } from '@/components/shared/Pane';
import { GUTTER } from '@/lib/theme';

/** What makes a list one of the tabs. */
export interface ListFrame {
  attach: (list: Scrollable | null) => void;
  /** Goes first in the list's header. */
  top: ReactElement;
  contentStyle: ViewStyle;
  tabsHeight: number;
  /** False until the tab is first chosen; till then it need not draw its rows. */
  opened: boolean;
}

export interface DinerListProps {
  handle: string;
  frame: ListFrame;
  /** Pulling a list down refreshes the header too. */
  onRefresh: () => Promise<void>;
}

type ListIndex = 0 | 1;

interface Props {
  header: ReactNode;
  initial: ListIndex;
  renderTabs: (chosen: ListIndex, choose: (index: ListIndex) => void) => ReactNode;
  renderList: (index: ListIndex, frame: ListFrame, choose: (index: ListIndex) => void) => ReactNode;
}

/** A covered screen is laid out at zero height on the web, which is no news. */
function useHeight(guess: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(guess);
  return [height, ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)];
}

/**
 * Two lists under one header. Both stay mounted, so each keeps its place. The header scrolls inside
 * the list in front, and the tabs ride above it until they reach the top.
 */
export function TabbedLists({ header, initial, renderTabs, renderList }: Props): ReactElement {
  const [chosen, setChosen] = useState(initial);
  const [switched, setSwitched] = useState(false);
  const [headerHeight, measureHeader] = useHeight(0);
  const [tabsHeight, measureTabs] = useHeight(64);
  const [viewHeight, measureView] = useHeight(0);
  const paddingBottom = useBottomClearance();

  const firstList = useAnimatedRef();
  const secondList = useAnimatedRef();
  const lists = [firstList, secondList] as const;
  const offsets = [useScrollOffset(firstList), useScrollOffset(secondList)] as const;

  const offset = offsets[chosen];
  const riding = useAnimatedStyle(() => ({
    opacity: headerHeight > 0 ? 1 : 0,
    transform: [{ translateY: Math.max(0, headerHeight - offset.get()) }],
  }));

  const choose = (index: ListIndex): void => {
    // A list that was never scrolled past the header takes the header as it stands. Choosing the
    // tab in front returns to its first row.
    if (index === chosen || offsets[index].get() <= headerHeight + 1) {
      const list = lists[index].current as Scrollable | null;
      const start = Math.min(offset.get(), headerHeight);
      list?.scrollToOffset({ offset: start, animated: index === chosen });
      if (index !== chosen) offsets[index].set(start);
    }
    setChosen(index);
    setSwitched(true);
  };

  const frameOf = (index: ListIndex): ListFrame => ({
    attach: lists[index] as ListFrame['attach'],
    top: (
      <View style={{ paddingBottom: tabsHeight }}>
        {index === chosen ? (
          <View className="pb-2 pt-3" onLayout={measureHeader}>
            {header}
          </View>
        ) : (
          <View style={{ height: headerHeight }} />
        )}
      </View>
    ),
    // Even an empty list must be long enough to scroll the header away.
    contentStyle: {
      minHeight: viewHeight + headerHeight,
      paddingHorizontal: GUTTER,
      paddingBottom,
    },
    tabsHeight,
    opened: switched || index === initial,
  });

  return (
    <View className="flex-1" onLayout={measureView}>
      <Animated.View style={[{ position: 'absolute', left: 0, right: 0, zIndex: 1 }, riding]}>
        <View className="bg-page px-4 pb-3 pt-2" onLayout={measureTabs}>
          {renderTabs(chosen, choose)}
        </View>
      </Animated.View>
      {([0, 1] as const).map((index) => (
        <Pane key={index} inFront={index === chosen}>
          {renderList(index, frameOf(index), choose)}
        </Pane>
      ))}
    </View>
  );
}

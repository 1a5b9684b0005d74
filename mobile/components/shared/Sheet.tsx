import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/lib/i18n';
import { COLUMN_WIDTH, GUTTER } from '@/lib/theme';
import { IconButton } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

const CLOSING_DRAG = 80;

interface Props extends OverlayProps {
  title: string;
  /** Pinned beneath the content. */
  footer?: ReactNode;
  /** Off for a list of its own, which gets a sheet of full height. */
  scroll?: boolean;
}

function Panel({ title, footer, scroll = true, onClose, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [drag] = useState(() => new Animated.Value(0));
  const settle = (): void => Animated.spring(drag, { toValue: 0, useNativeDriver: false }).start();
  // Only the head drags the sheet, so that the content keeps its own gestures.
  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_, { dy }) => drag.setValue(Math.max(0, dy)),
    onPanResponderRelease: (_, { dy }) => {
      if (dy > CLOSING_DRAG) onClose();
      settle();
    },
    onPanResponderTerminate: settle,
  });
  return (
    <Animated.View
      style={{
        width: '100%',
        maxWidth: COLUMN_WIDTH,
        marginTop: insets.top + 32,
        flexShrink: 1,
        flexGrow: scroll ? 0 : 1,
        transform: [{ translateY: drag }],
      }}
    >
      <View
        className="shrink grow rounded-t-sheet bg-card"
        style={{ paddingBottom: insets.bottom + GUTTER }}
      >
        <View {...panHandlers} className="select-none px-4 pb-1 pt-2">
          <View className="h-1 w-11 self-center rounded-full bg-line" />
          <View className="flex-row items-center gap-2">
            <Text variant="heading" numberOfLines={3} className="flex-1">
              {title}
            </Text>
            <IconButton
              plain
              icon="x"
              label={t('common.close')}
              onPress={onClose}
              className="-mr-2"
            />
          </View>
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <View className="gap-3 px-4 py-1">{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1 gap-3 px-4 pt-1">{children}</View>
        )}
        {footer && <View className="gap-2 px-4 pt-3">{footer}</View>}
      </View>
    </Animated.View>
  );
}

export function Sheet(props: Props): ReactElement {
  return (
    <Overlay {...props} place="bottom" label={props.title}>
      <Panel {...props} />
    </Overlay>
  );
}

import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, type ViewStyle } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { colors } from '@/lib/theme';
import { holdQueue, whenQueueIsFree } from './overlayQueue';
import { Toasts } from './Toasts';

const PLACES = {
  bottom: {
    enter: 'slideInUp',
    exit: 'slideOutDown',
    layout: { justifyContent: 'flex-end', alignItems: 'center' },
  },
  centre: {
    enter: 'fadeIn',
    exit: 'fadeOut',
    layout: { justifyContent: 'center', alignItems: 'center' },
  },
  left: { enter: 'slideInLeft', exit: 'slideOutLeft', layout: { alignItems: 'flex-start' } },
} as const satisfies Record<string, { enter: string; exit: string; layout: ViewStyle }>;

const ENTER_MS = 220;
const EXIT_MS = 160;

export interface OverlayProps {
  visible: boolean;
  onClose: () => void;
  /** Called once it has left the screen. */
  onClosed?: () => void;
  children?: ReactNode;
}

interface Props extends OverlayProps {
  label: string;
  place: keyof typeof PLACES;
}

/** What sheets, dialogs and the side menu have in common. While closed, it mounts nothing. */
export function Overlay({
  visible,
  onClose,
  onClosed,
  label,
  place,
  children,
}: Props): ReactElement | null {
  const frame = useSafeAreaFrame();
  const [mounted, setMounted] = useState(false);
  useLayoutEffect(() => (mounted && !visible ? holdQueue() : undefined), [mounted, visible]);
  useEffect(() => (visible ? whenQueueIsFree(() => setMounted(true)) : undefined), [visible]);
  if (!mounted) return null;

  const { enter, exit, layout } = PLACES[place];
  return (
    <Modal
      isVisible={visible}
      role="group"
      aria-label={label}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      onModalHide={() => {
        setMounted(false);
        onClosed?.();
      }}
      animationIn={enter}
      animationOut={exit}
      animationInTiming={ENTER_MS}
      animationOutTiming={EXIT_MS}
      backdropTransitionInTiming={ENTER_MS}
      backdropTransitionOutTiming={EXIT_MS}
      backdropColor={colors.ink}
      backdropOpacity={0.55}
      useNativeDriver={Platform.OS !== 'web'}
      statusBarTranslucent
      deviceWidth={frame.x + frame.width}
      deviceHeight={frame.y + frame.height}
      style={{ margin: 0 }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, ...layout }}
      >
        {children}
      </KeyboardAvoidingView>
      {visible && <Toasts edge="top" />}
    </Modal>
  );
}

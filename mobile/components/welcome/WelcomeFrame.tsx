import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KEYBOARD_SCROLLING, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { MARK } from '@/lib/mark';
import { Path, Svg } from '@/lib/svg';
import { colors, shadows } from '@/lib/theme';

function Mark({ size }: { size: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-brand"
      style={{ width: size, height: size, borderRadius: size * 0.28, ...shadows.floating }}
    >
      <Svg width={size * 0.8} height={size * 0.8} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
        <Path d={MARK.bowl} fill={colors.white} />
        <Path d={MARK.heart} fill={colors.peach} />
      </Svg>
    </View>
  );
}

interface Props {
  title: string;
  lead?: string;
  /** A small brand, to leave room for a long form. */
  compact?: boolean;
  children: ReactNode;
}

/** The brand on a gradient, under a white sheet that holds a form. */
export function WelcomeFrame({ title, lead, compact, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.card }}>
      <View className="absolute inset-0">
        <LinearGradient
          colors={[colors.mint, colors.peach]}
          start={{ x: 0.1, y: 0.06 }}
          end={{ x: 0.9, y: 0.5 }}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <ScrollView
        style={{ marginTop: insets.top }}
        contentContainerStyle={{ flexGrow: 1 }}
        bounces={false}
        {...KEYBOARD_SCROLLING}
      >
        <View
          className={
            compact
              ? 'grow flex-row items-center justify-center gap-3 px-6 py-5'
              : 'grow items-center justify-center gap-1 px-6 py-7'
          }
        >
          <Mark size={compact ? 44 : 80} />
          <Text
            variant="title"
            level={1}
            tone="brand-deep"
            className={compact ? 'shrink' : 'pt-3 text-center'}
          >
            {t('common.appName')}
          </Text>
          {!compact && (
            <Text variant="lead" tone="brand-night" className="text-center">
              {t('welcome.promise')}
            </Text>
          )}
        </View>
        <View
          className="gap-4 rounded-t-sheet bg-card px-6 pt-7"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="gap-1">
            <Text variant="heading" className="text-center">
              {title}
            </Text>
            {Boolean(lead) && (
              <Text tone="ink-muted" className="text-center">
                {lead}
              </Text>
            )}
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

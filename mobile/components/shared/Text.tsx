import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { StyleSheet, Text as PlainText, type TextProps } from 'react-native';
import { colors, type ColorName } from '@/lib/theme';

interface Variant {
  classes: string;
  tone: ColorName;
  heading?: true;
}

const VARIANTS = {
  display: { classes: 'font-heading text-4xl', tone: 'ink' },
  title: { classes: 'font-heading text-2xl', tone: 'ink', heading: true },
  heading: { classes: 'font-heading text-xl', tone: 'ink', heading: true },
  section: { classes: 'font-heading text-lg', tone: 'ink', heading: true },
  figure: { classes: 'font-heading text-lg', tone: 'ink' },
  name: { classes: 'font-heading text-base', tone: 'ink' },
  lead: { classes: 'font-body text-base', tone: 'ink-body' },
  body: { classes: 'font-body text-sm', tone: 'ink-body' },
  caption: { classes: 'font-body text-xs', tone: 'ink-muted' },
  strong: { classes: 'font-strong text-base', tone: 'ink' },
  label: { classes: 'font-strong text-sm', tone: 'ink' },
  tag: { classes: 'font-strong text-xs', tone: 'ink' },
} satisfies Record<string, Variant>;

type TextVariant = keyof typeof VARIANTS;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: ColorName;
  /** A heading's rank on the web. The screen's own title is 1. */
  level?: number;
}

export function Text({
  variant = 'body',
  tone,
  level = 2,
  className,
  style,
  ...rest
}: Props): ReactElement {
  const look: Variant = VARIANTS[variant];
  const heading = look.heading && ({ role: 'heading', 'aria-level': level } as const);
  return (
    <PlainText
      maxFontSizeMultiplier={2}
      {...heading}
      {...rest}
      className={clsx(look.classes, className)}
      // On the web NativeWind pushes the classes into a style array, where a memoized one keeps them.
      style={StyleSheet.flatten([{ color: colors[tone ?? look.tone] }, style])}
    />
  );
}

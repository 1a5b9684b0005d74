import { colors } from '@/lib/theme';

export const MAP_COLORS = {
  land: colors.field,
  building: colors.line,
  border: colors.outline,
  road: colors.white,
  mainRoad: colors.peach,
  label: colors['ink-body'],
  green: '#D5EBCD',
  water: '#BFDDEB',
} as const;

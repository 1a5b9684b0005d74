import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SheetAction } from './ActionSheet';
import { LinkButton } from './Button';

/** A card's actions, which share its lower edge. */
export function SplitFooter({ actions }: { actions: SheetAction[] }): ReactElement {
  return (
    <View className="flex-row border-t border-line">
      {actions.map(({ icon, label, danger, onPress }, index) => (
        <LinkButton
          key={label}
          icon={icon}
          label={label}
          tone={danger ? 'danger' : 'brand'}
          onPress={onPress}
          className={clsx('flex-1 border-line px-2', index > 0 && 'border-l')}
        />
      ))}
    </View>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionSheet, Icon, Touch } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

const CHOICES = [
  { screen: 'Meal', icon: 'clipboard', text: 'meal' },
  { screen: 'Compose', icon: 'camera', text: 'post' },
  { screen: 'WriteReview', icon: 'edit-3', text: 'review' },
  { screen: 'AddVenue', icon: 'map-pin', text: 'place' },
] as const;

/** The raised "+" and its sheet. */
export function CreateButton(): ReactElement {
  const nav = useNav();
  const [open, setOpen] = useState(false);
  const actions = CHOICES.map(({ screen, icon, text }) => ({
    icon,
    label: t(`common.create.${text}`),
    hint: t(`common.create.${text}Hint`),
    onPress: (): void => nav.navigate(screen),
  }));
  return (
    <View className="rounded-full bg-card p-1">
      <Touch
        label={t('common.create.open')}
        onPress={() => setOpen(true)}
        className="h-[52px] w-[52px] items-center justify-center rounded-full bg-brand"
      >
        <Icon name="plus" size={24} tone="white" />
      </Touch>
      <ActionSheet
        visible={open}
        onClose={() => setOpen(false)}
        title={t('common.create.title')}
        actions={actions}
      />
    </View>
  );
}

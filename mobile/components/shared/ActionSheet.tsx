import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '@/lib/i18n';
import { IconButton } from './Button';
import type { IconName } from './Icon';
import { afterOverlays } from './overlayQueue';
import { ListRow } from './Rows';
import { Sheet } from './Sheet';

export interface SheetAction {
  icon: IconName;
  label: string;
  hint?: string;
  danger?: boolean;
  onPress: () => void;
}

interface Choices {
  title?: string;
  /** What is not an action is left out, so that a condition can stand in the list. */
  actions: readonly (SheetAction | false | null | undefined)[];
}

interface ActionSheetProps extends Choices {
  visible: boolean;
  onClose: () => void;
}

/** It closes first, so that an action may open another sheet, a picker or the share sheet. */
export function ActionSheet({ visible, onClose, title, actions }: ActionSheetProps): ReactElement {
  const choose = (action: SheetAction): void => {
    if (!visible) return;
    onClose();
    afterOverlays(action.onPress);
  };
  return (
    <Sheet visible={visible} onClose={onClose} title={title ?? t('common.more')}>
      <View>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                icon={action.icon}
                title={action.label}
                hint={action.hint}
                danger={action.danger}
                trailing={null}
                onPress={() => choose(action)}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

interface MoreMenuProps extends Choices {
  label?: string;
  plain?: boolean;
}

export function MoreMenu({ label, plain, ...choices }: MoreMenuProps): ReactElement | null {
  const [open, setOpen] = useState(false);
  if (!choices.actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={label ?? t('common.more')}
        plain={plain}
        onPress={() => setOpen(true)}
      />
      <ActionSheet visible={open} onClose={() => setOpen(false)} {...choices} />
    </>
  );
}

import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { t } from '@/lib/i18n';
import { Button } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

interface DialogProps extends OverlayProps {
  title: string;
}

export function Dialog({ title, children, ...overlay }: DialogProps): ReactElement {
  return (
    <Overlay {...overlay} place="centre" label={title}>
      <View className="my-14 w-[88%] max-w-[400px] shrink rounded-sheet bg-card">
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <View className="gap-3 p-5">
            <Text variant="heading" className="text-center">
              {title}
            </Text>
            {children}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

interface ConfirmProps extends DialogProps {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  danger,
  busy,
  disabled,
  children,
  ...dialog
}: ConfirmProps): ReactElement {
  return (
    <Dialog {...dialog}>
      {Boolean(message) && <Text className="text-center">{message}</Text>}
      {children}
      <View className="gap-2 pt-2">
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'primary'}
          busy={busy}
          disabled={disabled}
          // A second tap can land while the dialog fades out.
          onPress={() => dialog.visible && onConfirm()}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={dialog.onClose}
        />
      </View>
    </Dialog>
  );
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { ChoiceField } from '@/components/shared/ChoiceField';
import { Button, Sheet } from '@/components/shared';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { dateOfDay, dayOfDate, formatDay, type DayFieldProps } from './days';

/** Android has a dialog of its own; on iOS the calendar is a view, so it gets a sheet. */
export function DayField({ label, day, onChange, error }: DayFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const picker = {
    mode: 'date',
    value: dateOfDay(day),
    onValueChange: (_: unknown, date: Date): void => onChange(dayOfDate(date)),
  } as const;
  const choose = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setOpen(true);
  };
  return (
    <>
      <ChoiceField
        label={label}
        icon="calendar"
        chosen={formatDay(day)}
        placeholder={label}
        onPress={choose}
        error={error}
      />
      <Sheet
        visible={open}
        onClose={close}
        title={label}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <DateTimePicker
          {...picker}
          display="inline"
          themeVariant="light"
          accentColor={colors.brand}
          style={{ alignSelf: 'center' }}
        />
      </Sheet>
    </>
  );
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useTheme } from '../theme/ThemeProvider';
import type { DateTimePickerProps } from './services';

// The picker edits the studio's wall-clock value. UTC keeps the phone's zone from shifting it.
const PICKER_TIME_ZONE = 'UTC';

function toPickerDate({ mode, value }: DateTimePickerProps): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2020-01-15T${value}:00Z`);
}

function fromPickerDate(mode: DateTimePickerProps['mode'], date: Date): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

function AndroidPicker(props: DateTimePickerProps) {
  const { mode, onConfirm, onCancel } = props;
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(props),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(fromPickerDate(mode, date)),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const { mode, title, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(() => toPickerDate(props));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button label={t('common.done')} onPress={() => onConfirm(fromPickerDate(mode, date))} />
      }
    >
      <DateTimePicker
        mode={mode}
        value={date}
        display={mode === 'date' ? 'inline' : 'spinner'}
        timeZoneName={PICKER_TIME_ZONE}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accentText}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

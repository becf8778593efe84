import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useServices } from '../../device/services';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { FieldButton } from './FieldButton';
import type { FieldProps } from './OutlinedInput';

const DEFAULT_TIME = '18:00';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** The form holds a LocalDate for "date" and a LocalTime for "time". */
  mode: 'date' | 'time';
  /** Makes the field optional. Shown while the form holds null. */
  emptyText?: string;
}

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  mode,
  emptyText,
}: Props<Values>) {
  const { DateTimePicker } = useServices();
  const { formatDate, toDate } = useFormat();
  const today = toDate(useNow());
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const value: string | null = field.value;
  const isDate = mode === 'date';
  const valueText = value && isDate ? formatDate(value, 'ddd D MMM') : value;

  return (
    <>
      <FieldButton
        label={label}
        hint={hint}
        icon={isDate ? 'calendar' : 'clock'}
        valueText={valueText ?? emptyText ?? ''}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
        onClear={value && emptyText ? () => field.onChange(null) : undefined}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value ?? (isDate ? today : DEFAULT_TIME)}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            field.onChange(pickedValue);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

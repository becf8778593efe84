import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { OptionSheet, type DetailedOption } from '../OptionSheet';
import { FieldButton } from './FieldButton';
import type { FieldProps } from './OutlinedInput';

interface Props<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: readonly DetailedOption<Value>[];
  /** Called after the form's value has changed. */
  onSelect?: (value: Value) => void;
  disabled?: boolean;
}

export function SelectField<Values extends FieldValues, Value>({
  control,
  name,
  options,
  onSelect,
  ...buttonProps
}: Props<Values, Value>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value) {
    setIsOpen(false);
    field.onChange(value);
    onSelect?.(value);
  }

  return (
    <>
      <FieldButton
        icon="expand"
        valueText={options.find((option) => option.value === field.value)?.label ?? ''}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <OptionSheet
          title={buttonProps.label}
          options={options}
          value={field.value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

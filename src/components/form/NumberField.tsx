import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput } from 'react-native-paper';
import { formatDecimal, parseMoney } from '../../../domain/money';
import { useStudio } from '../../hooks/useStudio';
import { OutlinedInput, type FieldProps, type InputOptions } from './OutlinedInput';

type Props<Values extends FieldValues> = FieldProps<Values> & InputOptions;

interface Conversion {
  parseText: (text: string) => number | null;
  formatValue: (value: number) => string;
}

function parseInteger(text: string): number | null {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : null;
}

/** The form holds a number, null for empty text, or NaN for text that cannot be parsed. */
function ParsedField<Values extends FieldValues>({
  control,
  name,
  parseText,
  formatValue,
  ...inputProps
}: Props<Values> & Conversion) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState<string | null>(null);
  const toValue = (text: string) => (text.trim() === '' ? null : (parseText(text) ?? NaN));

  // The typed text is shown until the form sets a different value, for example from a template.
  const isTypedTextCurrent = typedText !== null && Object.is(toValue(typedText), value);
  const formattedValue = Number.isFinite(value) ? formatValue(value) : '';
  return (
    <OutlinedInput
      ref={ref}
      value={isTypedTextCurrent ? typedText : formattedValue}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(toValue(text));
      }}
      onBlur={onBlur}
      error={fieldState.error}
      selectTextOnFocus
      {...inputProps}
    />
  );
}

export function IntegerField<Values extends FieldValues>(props: Props<Values>) {
  return (
    <ParsedField
      keyboardType="number-pad"
      parseText={parseInteger}
      formatValue={String}
      {...props}
    />
  );
}

/** The form holds the amount in hundredths. */
export function MoneyField<Values extends FieldValues>(props: Props<Values>) {
  const { currency } = useStudio();
  return (
    <ParsedField
      keyboardType="decimal-pad"
      right={<TextInput.Affix text={currency} />}
      parseText={parseMoney}
      formatValue={formatDecimal}
      {...props}
    />
  );
}

import { useController, type FieldValues } from 'react-hook-form';
import { OutlinedInput, type FieldProps, type InputOptions } from './OutlinedInput';

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldProps<Values> & InputOptions) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <OutlinedInput
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error}
      {...inputProps}
    />
  );
}

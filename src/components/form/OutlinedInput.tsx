import type { Ref } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

/** Binds a field component to one value of a react-hook-form form. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export type InputOptions = Omit<
  TextInputProps,
  'label' | 'error' | 'value' | 'onChangeText' | 'onBlur' | 'ref' | 'theme'
>;

interface Props extends InputOptions, FieldFrameProps {
  ref?: Ref<NativeTextInput>;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
}

export function OutlinedInput({ label, hint, error, multiline, ...inputProps }: Props) {
  const { isDark } = useTheme();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        error={error !== undefined}
        multiline={multiline}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        outlineStyle={styles.outline}
        contentStyle={multiline ? styles.multiline : styles.singleLine}
        {...(inputProps as TextInputProps)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
  singleLine: { minWidth: 0 },
  multiline: { minHeight: 112, paddingTop: space.md, paddingBottom: space.md },
});

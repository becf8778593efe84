import type { PropsWithChildren } from 'react';
import type { FieldError } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeValidationError } from '../../i18n/describeError';
import { space } from '../../theme/tokens';
import { Text } from '../Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: FieldError;
}

/** Shows a control with its label above it, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: PropsWithChildren<FieldFrameProps>) {
  const errorText = error ? describeValidationError(error.message) : null;
  useAnnouncement(errorText && `${label}: ${errorText}`);
  return (
    <View style={styles.frame}>
      {/* The control carries the same text as its accessibility label. */}
      <Text aria-hidden variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {error && (
        <Text role="alert" aria-live="polite" variant="caption" color="due">
          {errorText}
        </Text>
      )}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
});

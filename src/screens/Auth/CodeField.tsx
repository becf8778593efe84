import range from 'lodash/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../domain/api/account';
import { parseCodeInput } from '../../../domain/signInCode';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';

interface Props {
  code: string;
  errorText: string | null;
  onChange: (code: string) => void;
}

/** One real input lies over the digit boxes, so that paste, autofill and screen readers work. */
export function CodeField({ code, errorText, onChange }: Props) {
  const { t } = useTranslation();
  useAnnouncement(errorText);
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxColors = {
    backgroundColor: colors.surface,
    borderColor: errorText ? colors.due : colors.muted,
  };
  const activeBox = { borderWidth: 2, borderColor: colors.accentText };
  return (
    <View style={styles.field}>
      <View>
        <Row aria-hidden>
          {range(SIGN_IN_CODE_LENGTH).map((index) => (
            <Fill
              key={index}
              style={[styles.box, boxColors, isFocused && index === code.length && activeBox]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.3}>
                {code[index]}
              </Text>
            </Fill>
          ))}
        </Row>
        <TextInput
          aria-label={t('auth.code')}
          value={code}
          onChangeText={(text) => onChange(parseCodeInput(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardType="number-pad"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoComplete="one-time-code"
          autoFocus
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <Text aria-live="polite" variant="caption" color={errorText ? 'due' : 'muted'} align="center">
        {errorText ?? t('auth.codeHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: {
    height: 56,
    borderWidth: 1,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});

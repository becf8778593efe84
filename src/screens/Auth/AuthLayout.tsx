import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';

/** Keeps the button below the focused field above the keyboard. */
const KEYBOARD_OFFSET = 120;

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
}

/** The frame of the screens that appear before a studio is open. */
export function AuthLayout({ title, message, children }: Props) {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.ground }]}>
      <LinearGradient
        colors={[colors.accentGlow, `${colors.accent}00`]}
        locations={[0, 0.5]}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          <View style={styles.logo}>
            <Logo />
          </View>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          {message ? (
            <Text color="secondary" align="center">
              {message}
            </Text>
          ) : null}
        </View>
        {children}
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xxl },
  header: { gap: space.md, marginBottom: space.lg },
  logo: { alignSelf: 'center' },
});

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useSnackbar } from '../../components/SnackbarProvider';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { requestSignInCode } from '../../store/accountActions';
import { useAppDispatch } from '../../store/hooks';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

const RESEND_DELAY_SECONDS = 30;

/** Reads the clock on each tick, because timers pause while the user is in their mail app. */
function useCountdown(durationSeconds: number) {
  const [startMs, setStartMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const elapsedSeconds = Math.max(0, Math.round((nowMs - startMs) / 1000));
  return {
    secondsLeft: Math.max(0, durationSeconds - elapsedSeconds),
    restartCountdown: () => setStartMs(Date.now()),
  };
}

export function ResendButton({ email, onSent }: { email: string; onSent: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { runAction, isRunning } = useAsyncAction();
  const { secondsLeft, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  async function resendCode() {
    await dispatch(requestSignInCode(email));
    restartCountdown();
    showSnackbar({ message: t('auth.codeResent') });
    onSent();
  }

  if (secondsLeft > 0) {
    return (
      <View style={styles.countdown}>
        <Text variant="label" color="muted" align="center">
          {t('auth.resendIn', { seconds: secondsLeft })}
        </Text>
      </View>
    );
  }
  return (
    <Button
      variant="text"
      label={t('auth.resend')}
      loading={isRunning}
      onPress={() => runAction(resendCode)}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

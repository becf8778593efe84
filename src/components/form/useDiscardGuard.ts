import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../DialogProvider';

/** Returns a function that runs `discard` at once if the form is unchanged, and otherwise asks. */
export function useDiscardConfirmation(isDirty: boolean): (discard: () => void) => void {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  return (discard) => {
    if (!isDirty) return discard();
    void askConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      destructive: true,
    }).then((isConfirmed) => isConfirmed && discard());
  };
}

/**
 * Asks before a changed form's screen is left by Cancel, a back gesture or Android's back button.
 * Returns a function that leaves without asking, for use after a save: it goes back by default.
 */
export function useDiscardGuard(isDirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(isDirty);
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isSavedRef.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  return (navigate = () => navigation.goBack()) => {
    isSavedRef.current = true;
    navigate();
  };
}

import { useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { createRequiredContext } from '../hooks/createRequiredContext';
import { radius, space } from '../theme/tokens';
import { Button, type ButtonVariant } from './Button';
import { Overlay, OverlayHost } from './Overlay';
import { Text } from './Text';

interface DialogText {
  title: string;
  message?: string;
  /** The label of the button that dismisses the dialog. Defaults to "Cancel". */
  cancelLabel?: string;
}

interface DialogChoice<Value> {
  value: Value;
  label: string;
  variant?: ButtonVariant;
}

export interface Dialogs {
  /** Resolves with the chosen value, or null if the dialog is dismissed. */
  askChoice: <const Value>(
    dialog: DialogText & { choices: readonly DialogChoice<Value>[] },
  ) => Promise<Value | null>;
  askConfirmation: (
    dialog: DialogText & { confirmLabel: string; destructive?: boolean },
  ) => Promise<boolean>;
  showMessage: (dialog: DialogText) => Promise<unknown>;
}

interface OpenDialog extends DialogText {
  buttons: { label: string; variant?: ButtonVariant; onPress: () => void }[];
  onDismiss: () => void;
}

const [DialogContext, useDialog] = createRequiredContext<Dialogs>('DialogContext');
export { useDialog };

function DialogView({ title, message, cancelLabel, buttons, onDismiss }: OpenDialog) {
  const { t } = useTranslation();
  return (
    <Overlay label={title} position="center" onClose={onDismiss} style={styles.dialog}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" style={styles.message}>
            {message}
          </Text>
        ) : null}
        {buttons.map((button) => (
          <Button key={button.label} {...button} />
        ))}
        <Button
          variant={buttons.length > 0 ? 'text' : 'tonal'}
          label={cancelLabel ?? t('common.cancel')}
          onPress={onDismiss}
        />
      </ScrollView>
    </Overlay>
  );
}

/** Provides dialogs, and hosts them together with the sheets of `children`. */
export function DialogProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<OpenDialog | null>(null);

  const dialogs = useMemo((): Dialogs => {
    const askChoice: Dialogs['askChoice'] = ({ choices, ...text }) =>
      new Promise((resolve) => {
        const closeDialog: typeof resolve = (value) => {
          setOpenDialog(null);
          resolve(value);
        };
        const buttons = choices.map(({ value, ...button }) => ({
          ...button,
          onPress: () => closeDialog(value),
        }));
        setOpenDialog({ ...text, buttons, onDismiss: () => closeDialog(null) });
      });
    return {
      askChoice,
      askConfirmation: async ({ confirmLabel, destructive, ...text }) => {
        const variant = destructive ? 'danger' : 'primary';
        return (
          (await askChoice({
            ...text,
            choices: [{ value: true, label: confirmLabel, variant }],
          })) ?? false
        );
      },
      showMessage: (text) => askChoice({ cancelLabel: t('common.ok'), ...text, choices: [] }),
    };
  }, [t]);

  return (
    <DialogContext value={dialogs}>
      <OverlayHost>
        {children}
        {openDialog && <DialogView {...openDialog} />}
      </OverlayHost>
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  dialog: {
    marginHorizontal: space.xxl,
    marginBottom: space.xxxl,
    borderWidth: 1,
    borderRadius: radius.hero,
  },
  content: { padding: space.xl, gap: space.sm },
  message: { marginBottom: space.sm },
});

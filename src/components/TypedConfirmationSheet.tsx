import type { PropsWithChildren } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { normalizeText } from '../../domain/text';
import { Button } from './Button';
import { TextField } from './form/TextField';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  /** The name that the user must type. Case and accents are ignored. */
  expectedName: string;
  confirmLabel: string;
  isRunning: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Confirms a permanent deletion. `children` describe what will be lost. */
export function TypedConfirmationSheet({
  title,
  expectedName,
  confirmLabel,
  isRunning,
  onConfirm,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const { control } = useForm({ defaultValues: { name: '' } });
  const isMatch =
    normalizeText(useWatch({ control, name: 'name' })) === normalizeText(expectedName);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          icon="delete"
          label={confirmLabel}
          disabled={!isMatch}
          loading={isRunning}
          onPress={onConfirm}
        />
      }
    >
      {children}
      <Text>{t('common.typeToConfirm', { name: expectedName })}</Text>
      <TextField
        control={control}
        name="name"
        label={t('common.confirmationLabel')}
        autoCorrect={false}
      />
    </Sheet>
  );
}

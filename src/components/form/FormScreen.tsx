import type { PropsWithChildren } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../Button';
import { Screen } from '../Screen';
import type { ScreenHeaderProps } from '../ScreenHeader';
import { FormContent } from './FormContent';

interface Props extends PropsWithChildren, ScreenHeaderProps {
  /** Usually `form.handleSubmit(save)`. A rejection shows a snackbar and keeps the form. */
  onSave: () => Promise<unknown>;
  saveLabel?: string;
}

/** A form with Cancel and Save pinned above the keyboard. Use it with `useDiscardGuard`. */
export function FormScreen({ onSave, saveLabel, children, ...headerProps }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, isRunning } = useAsyncAction();

  function saveForm() {
    // A second tap during the closing transition must not save again.
    if (navigation.isFocused()) runAction(onSave);
  }

  return (
    <Screen
      {...headerProps}
      footer={
        <>
          <Button
            fill
            variant="outline"
            label={t('common.cancel')}
            onPress={() => navigation.goBack()}
          />
          <Button
            fill
            label={saveLabel ?? t('common.save')}
            loading={isRunning}
            onPress={saveForm}
          />
        </>
      }
    >
      <FormContent>{children}</FormContent>
    </Screen>
  );
}

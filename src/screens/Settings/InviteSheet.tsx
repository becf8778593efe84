import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { invitationSchema } from '../../../domain/api/team';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useDiscardConfirmation } from '../../components/form/useDiscardGuard';
import { Sheet } from '../../components/Sheet';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { EMAIL_INPUT_OPTIONS } from '../Auth/emailInputOptions';
import { StaffNameField } from './StaffNameField';
import { inviteAssistant } from './teamCommands';

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { runAction, isRunning } = useAsyncAction();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', name: '' },
  });
  const confirmDiscard = useDiscardConfirmation(formState.isDirty);

  const sendInvitation = handleSubmit(async (invitation) => {
    await dispatch(inviteAssistant(invitation));
    onClose();
    showSnackbar({ message: t('settings.team.sent', { email: invitation.email }) });
  });

  return (
    <Sheet
      title={t('settings.team.invite')}
      onClose={() => confirmDiscard(onClose)}
      footer={
        <Button
          icon="send"
          label={t('settings.team.send')}
          loading={isRunning}
          onPress={() => runAction(sendInvitation)}
        />
      }
    >
      <TextField
        {...EMAIL_INPUT_OPTIONS}
        control={control}
        name="email"
        label={t('settings.team.email')}
        hint={t('settings.team.inviteHint')}
        autoFocus
      />
      <StaffNameField control={control} name="name" />
    </Sheet>
  );
}

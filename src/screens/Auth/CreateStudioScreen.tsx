import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { studioDetailsSchema } from '../../../domain/schemas/studio';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { SectionHeading } from '../../components/SectionHeading';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createStudio } from '../../store/accountActions';
import { useAppDispatch } from '../../store/hooks';
import { AuthLayout } from './AuthLayout';
import { InvitationCard } from './InvitationCard';
import { StudioFields } from './StudioFields';
import { getDeviceDefaults } from './studioOptions';
import { useAccountDialogs } from './useAccountDialogs';
import { useInvitations } from './useInvitations';

export function CreateStudioScreen({ email }: { email: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const { confirmSignOut, confirmAccountClosure } = useAccountDialogs();
  const invitations = useInvitations(email);
  const isInvited = invitations.length > 0;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(studioDetailsSchema),
    defaultValues: getDeviceDefaults(),
  });
  return (
    <AuthLayout
      title={t(isInvited ? 'auth.createStudio.invitedTitle' : 'auth.createStudio.title')}
      message={isInvited ? undefined : t('auth.createStudio.message', { email })}
    >
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.studioId} {...invitation} />
      ))}
      {isInvited && <SectionHeading title={t('auth.createStudio.ownStudio')} />}
      <StudioFields control={control} />
      <Button
        variant={isInvited ? 'outline' : 'primary'}
        label={t('auth.createStudio.submit')}
        loading={isRunning}
        onPress={() => runAction(handleSubmit((details) => dispatch(createStudio(details))))}
      />
      <Row>
        <Button fill variant="text" label={t('auth.signOut')} onPress={confirmSignOut} />
        <Button
          fill
          variant="text"
          label={t('auth.closeAccount.action')}
          onPress={confirmAccountClosure}
        />
      </Row>
    </AuthLayout>
  );
}

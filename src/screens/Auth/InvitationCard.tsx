import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReceivedInvitation } from '../../../domain/api/team';
import { Button } from '../../components/Button';
import { GlowPanel } from '../../components/GlowPanel';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { joinStudio } from '../../store/accountActions';
import { useAppDispatch } from '../../store/hooks';

export function InvitationCard({ studioId, studioName, ownerEmail }: ReceivedInvitation) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  return (
    <GlowPanel>
      <View>
        <Text variant="heading">{studioName}</Text>
        <Text variant="caption">{t('auth.invitation.from', { email: ownerEmail })}</Text>
      </View>
      <Button
        label={t('auth.invitation.join')}
        aria-label={t('auth.invitation.joinLabel', { name: studioName })}
        loading={isRunning}
        onPress={() => runAction(() => dispatch(joinStudio(studioId)))}
      />
    </GlowPanel>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useStudio } from '../../hooks/useStudio';
import { leaveStudio } from '../../store/accountActions';
import { useAppDispatch, useAppSelector, useIsOwner } from '../../store/hooks';
import { selectAttentionCount } from '../../store/selectors';
import { useAccountDialogs } from '../Auth/useAccountDialogs';
import { RowSpinner } from './RowSpinner';
import { SettingsSection } from './SettingsSection';

export function AccountSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const runIfOnline = useOnlineGuard();
  const accountDialogs = useAccountDialogs();
  const { confirmAndRun, isRunning } = useConfirmedAction();
  const { name } = useStudio();
  const isOwner = useIsOwner();
  const email = useAppSelector((state) => state.auth.credentials?.account.email);
  const attentionCount = useAppSelector(selectAttentionCount);
  const rolePill = <Pill label={t(isOwner ? 'common.role.owner' : 'common.role.assistant')} />;

  const confirmLeaving = () =>
    confirmAndRun({
      title: t('settings.leave.title', { name }),
      message:
        attentionCount > 0
          ? t('settings.leave.refused', { count: attentionCount })
          : t('settings.leave.message'),
      confirmLabel: t('settings.leave.action'),
      destructive: true,
      action: () => dispatch(leaveStudio()),
      successMessage: t('settings.leave.done', { name }),
    });

  const offerStudioDeletion = () =>
    confirmAndRun({
      title: t('settings.deleteStudio.beforeClosingTitle'),
      message: t('settings.deleteStudio.beforeClosingMessage'),
      confirmLabel: t('settings.deleteStudio.proceed'),
      action: async () => navigation.navigate('DeleteStudio'),
    });

  return (
    <>
      <SettingsSection title={t('settings.sections.account')}>
        <ListRow
          icon="member"
          title={t('settings.rows.signedIn')}
          subtitle={email}
          trailing={isRunning || accountDialogs.isRunning ? <RowSpinner /> : rolePill}
        />
        <ListRow
          icon="signOut"
          title={t('auth.signOut')}
          trailing={null}
          onPress={accountDialogs.confirmSignOut}
        />
        <ListRow
          icon="devices"
          title={t('auth.signOutEverywhere.action')}
          trailing={null}
          onPress={() => runIfOnline(accountDialogs.confirmSignOutEverywhere)}
        />
      </SettingsSection>
      <RowGroup>
        {isOwner ? (
          <ListRow
            destructive
            icon="delete"
            title={t('settings.deleteStudio.action')}
            onPress={() => navigation.navigate('DeleteStudio')}
          />
        ) : (
          <ListRow
            destructive
            icon="storefront"
            title={t('settings.leave.action')}
            trailing={null}
            onPress={() => runIfOnline(confirmLeaving)}
          />
        )}
        <ListRow
          destructive
          icon="void"
          title={t('auth.closeAccount.action')}
          trailing={null}
          onPress={
            isOwner ? offerStudioDeletion : () => runIfOnline(accountDialogs.confirmAccountClosure)
          }
        />
      </RowGroup>
    </>
  );
}

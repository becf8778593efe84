import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { GlowPanel } from '../../components/GlowPanel';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useSnackbar } from '../../components/SnackbarProvider';
import { Text } from '../../components/Text';
import { TypedConfirmationSheet } from '../../components/TypedConfirmationSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useStudio } from '../../hooks/useStudio';
import { deleteStudio } from '../../store/accountActions';
import { useAppDispatch } from '../../store/hooks';
import { useExport } from '../Transfer/useExport';

const CONSEQUENCES = [
  { topic: 'records', icon: 'delete' },
  { topic: 'booking', icon: 'booking' },
  { topic: 'team', icon: 'team' },
] as const;

export function DeleteStudioScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const runIfOnline = useOnlineGuard();
  const { runAction, isRunning } = useAsyncAction();
  const { shareExport, isExporting } = useExport();
  const { name } = useStudio();
  const [isConfirming, setIsConfirming] = useState(false);
  const warning = <Notice tone="due" icon="warning" message={t('settings.deleteStudio.warning')} />;

  async function confirmDeletion() {
    await dispatch(deleteStudio(name));
    showSnackbar({ message: t('settings.deleteStudio.done', { name }) });
  }

  return (
    <Screen
      title={t('settings.deleteStudio.action')}
      subtitle={name}
      footer={
        <Button
          fill
          variant="danger"
          label={t('settings.deleteStudio.proceed')}
          disabled={isExporting}
          onPress={() => runIfOnline(() => setIsConfirming(true))}
        />
      }
    >
      <ScrollContent>
        <GlowPanel>
          <View>
            <Text variant="heading">{t('settings.deleteStudio.exportTitle')}</Text>
            <Text variant="caption">{t('settings.deleteStudio.exportMessage')}</Text>
          </View>
          <Button
            icon="download"
            label={t('settings.deleteStudio.export')}
            loading={isExporting}
            onPress={() => shareExport({ kind: 'studio' })}
          />
        </GlowPanel>
        {warning}
        <RowGroup>
          {CONSEQUENCES.map(({ topic, icon }) => (
            <ListRow
              key={topic}
              icon={icon}
              title={t(`settings.deleteStudio.${topic}.title`)}
              subtitle={t(`settings.deleteStudio.${topic}.text`)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      {isConfirming && (
        <TypedConfirmationSheet
          title={t('settings.deleteStudio.confirmTitle')}
          expectedName={name}
          confirmLabel={t('settings.deleteStudio.confirm')}
          isRunning={isRunning}
          onConfirm={() => runAction(confirmDeletion)}
          onClose={() => setIsConfirming(false)}
        >
          {warning}
        </TypedConfirmationSheet>
      )}
    </Screen>
  );
}

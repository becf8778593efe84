import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FIRST_RUN_STEPS, getFirstRunProgress, type FirstRunStep } from '../../../domain/firstRun';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useStudio } from '../../hooks/useStudio';
import { useAppSelector, useIsOwner, useRecords } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { ChecklistStep } from './ChecklistStep';
import { useUpdatePreferences } from './useUpdatePreferences';

function Checklist({ onHide }: { onHide: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useRecords(getFirstRunProgress);
  const templateId = useRecords((records) => records.list('classTemplates')[0]?.id);
  const doneCount = FIRST_RUN_STEPS.filter((step) => progress[step]).length;
  const isComplete = doneCount === FIRST_RUN_STEPS.length;

  // Completion is stored, so that the checklist does not return when the diary is empty again.
  const hideChecklist = useEffectEvent(onHide);
  useEffect(() => {
    if (isComplete) hideChecklist();
  }, [isComplete]);

  const stepActions: Record<FirstRunStep, () => void> = {
    template: () => navigation.navigate('ClassTemplateEditor', {}),
    session: () => navigation.navigate('SessionEditor', { templateId }),
    members: () => navigation.navigate('Tabs', { screen: 'Members' }),
  };

  if (isComplete) return null;
  return (
    <Card style={styles.card}>
      <Row>
        <Fill>
          <Text role="heading" variant="subheading">
            {t('settings.checklist.title')}
          </Text>
        </Fill>
        <Text variant="caption">
          {t('settings.checklist.progress', { done: doneCount, total: FIRST_RUN_STEPS.length })}
        </Text>
        <IconButton
          icon="close"
          color="muted"
          label={t('settings.checklist.hide')}
          onPress={onHide}
        />
      </Row>
      {FIRST_RUN_STEPS.map((step) => (
        <ChecklistStep
          key={step}
          title={t(`settings.checklist.${step}`)}
          isDone={progress[step]}
          onPress={stepActions[step]}
        />
      ))}
    </Card>
  );
}

/** Shown to an owner until the studio has a template, a session and a member. */
export function FirstRunChecklist() {
  const updatePreferences = useUpdatePreferences();
  const isOwner = useIsOwner();
  const { id } = useStudio();
  const isHidden = useAppSelector((state) => state.preferences.hiddenChecklistStudioId === id);
  if (!isOwner || isHidden) return null;
  return <Checklist onHide={() => updatePreferences({ hiddenChecklistStudioId: id })} />;
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingBottom: space.sm, paddingRight: space.xs },
});

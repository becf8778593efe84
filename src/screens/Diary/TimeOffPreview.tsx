import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BulkChangePreview } from '../../../domain/api/schedule';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyView } from '../../components/EmptyView';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme/tokens';
import { useChangeDescription } from './changes/useChangeDescription';

interface Props {
  preview: BulkChangePreview;
  /** Sessions in the range that are already cancelled. */
  cancelledCount: number;
  onRestore: () => void;
}

export function TimeOffPreview({ preview, cancelledCount, onRestore }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const consequences = useChangeDescription().describeConsequences(preview);
  const { sessions } = preview;
  return (
    <CardList
      testID="time-off-preview"
      data={sessions}
      renderItem={({ item: session }) => (
        <Card edgeColor={session.colour}>
          <Text variant="subheading">{session.title}</Text>
          <Text variant="caption">{formatDateTime(session.startsAt)}</Text>
        </Card>
      )}
      // No row is a control, so the list itself takes keyboard focus in order to scroll.
      tabIndex={0}
      ListHeaderComponent={
        <View style={styles.header}>
          {consequences !== '' && <Notice message={consequences} />}
          {cancelledCount > 0 && (
            <Button
              variant="outline"
              icon="undo"
              label={t('diary.timeOff.restore', { count: cancelledCount })}
              onPress={onRestore}
            />
          )}
          {sessions.length > 0 && (
            <SectionHeading
              title={t('diary.timeOff.listTitle')}
              detail={t('diary.sessions', { count: sessions.length })}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyView
          icon="timeOff"
          title={t('diary.timeOff.emptyTitle')}
          message={t('diary.timeOff.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
});

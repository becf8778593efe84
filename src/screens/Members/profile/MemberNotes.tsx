import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Member } from '../../../../domain/records';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { NotesSheet } from './NotesSheet';

export function MemberNotes({ member }: { member: Member }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const hasNotes = member.notes !== '';
  return (
    <Card style={styles.card}>
      {hasNotes ? (
        <Text selectable>{member.notes}</Text>
      ) : (
        <Text color="secondary">{t('members.notes.empty')}</Text>
      )}
      <Button
        variant="tonal"
        icon="note"
        label={t(hasNotes ? 'members.notes.edit' : 'members.notes.add')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NotesSheet member={member} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.lg, gap: space.md },
});

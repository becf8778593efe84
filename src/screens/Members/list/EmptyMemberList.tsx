import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MemberFilter } from '../../../../domain/memberDirectory';
import { Button } from '../../../components/Button';
import { EmptyView } from '../../../components/EmptyView';
import { ScrollContent } from '../../../components/ScrollContent';
import { useIsOwner } from '../../../store/hooks';

export function NoMembersView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  return (
    <ScrollContent>
      <EmptyView
        icon="members"
        title={t('members.list.noMembers.title')}
        message={t(`members.list.noMembers.${isOwner ? 'owner' : 'assistant'}`)}
      >
        {isOwner && (
          <>
            <Button
              icon="addMember"
              label={t('members.list.add')}
              onPress={() => navigation.navigate('MemberEditor', {})}
            />
            <Button
              variant="outline"
              icon="upload"
              label={t('members.list.import')}
              onPress={() => navigation.navigate('ImportMembers')}
            />
          </>
        )}
      </EmptyView>
    </ScrollContent>
  );
}

interface NoResultsProps {
  filter: MemberFilter;
  hasQuery: boolean;
  onClearFilter: () => void;
}

export function NoResultsView({ filter, hasQuery, onClearFilter }: NoResultsProps) {
  const { t } = useTranslation();
  if (!hasQuery) {
    return (
      <EmptyView
        icon={filter === 'active' || filter === 'archived' ? 'archive' : 'checkCircle'}
        title={t(`members.list.empty.${filter}.title`)}
        message={t(`members.list.empty.${filter}.message`)}
      />
    );
  }
  return (
    <EmptyView
      icon="search"
      title={t('members.list.noMatches.title')}
      message={t('members.list.noMatches.message')}
    >
      {filter !== 'active' && (
        <Button
          variant="outline"
          label={t('members.list.noMatches.showAll')}
          onPress={onClearFilter}
        />
      )}
    </EmptyView>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LapsedMember } from '../../../domain/api/insights';
import { LAPSE_RULE } from '../../../domain/insights/lapsedMembers';
import { getFullName } from '../../../domain/members';
import type { LocalDate } from '../../../domain/records';
import { countDaysBetween } from '../../../domain/time';
import { useQueryStatus } from '../../api/useQueryStatus';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyView } from '../../components/EmptyView';
import { LoadStatus } from '../../components/LoadStatus';
import { Pill } from '../../components/Pill';
import { Fill, Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { Text } from '../../components/Text';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme/tokens';
import { useGetLapsedMembersQuery } from './insightsApi';
import { useRefetchAfterSync } from './useRefetchAfterSync';

function LapsedMemberCard({ member, today }: { member: LapsedMember; today: LocalDate }) {
  const { t } = useTranslation();
  const { toDate, formatDate } = useFormat();
  const navigation = useNavigation();
  const name = getFullName(member);
  const lastDate = toDate(member.lastSeenAt);
  const weekCount = Math.floor(countDaysBetween(lastDate, today) / 7);
  return (
    <Card onPress={() => navigation.navigate('MemberProfile', { memberId: member.id })}>
      <Row gap="md">
        <Avatar name={name} />
        <Fill>
          <Text variant="subheading">{name}</Text>
          <Text variant="caption">
            {t('insights.lapsed.lastVisit', { date: formatDate(lastDate) })}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {joinDetails(
              t('insights.lapsed.visitCount', { count: member.visitCount }),
              member.lastClassTitle,
            )}
          </Text>
        </Fill>
        <Pill tone="warning" label={t('insights.lapsed.weeks', { count: weekCount })} />
      </Row>
    </Card>
  );
}

export function LapsedMembersScreen() {
  const { t } = useTranslation();
  const today = useFormat().toDate(useNow());
  const query = useGetLapsedMembersQuery();
  const load = useQueryStatus(query);
  useRefetchAfterSync(query);
  const members = query.currentData?.members;
  return (
    <Screen title={t('insights.lapsed.title')}>
      <LoadStatus {...load} />
      {members && (
        <CardList
          testID="lapsed-members"
          data={members}
          renderItem={({ item }) => <LapsedMemberCard member={item} today={today} />}
          refreshControl={<SyncRefreshControl onSynced={load.retry} />}
          ListHeaderComponent={
            members.length > 0 ? (
              <Text color="secondary" style={styles.rule}>
                {t('insights.lapsed.rule', LAPSE_RULE)}
              </Text>
            ) : null
          }
          ListEmptyComponent={
            <EmptyView
              icon="members"
              title={t('insights.lapsed.emptyTitle')}
              message={t('insights.lapsed.emptyMessage', LAPSE_RULE)}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rule: { marginBottom: space.sm },
});

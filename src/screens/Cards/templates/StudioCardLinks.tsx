import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listCardsToRenew } from '../../../../domain/cards/status';
import type { Instant } from '../../../../domain/records';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import { useRecords } from '../../../store/hooks';
import { space } from '../../../theme/tokens';

/** Leads to the screens that cover all cards of the studio. */
export function StudioCardLinks({ now }: { now: Instant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renewalCount = useRecords(
    useCallback((records) => listCardsToRenew(records, now).length, [now]),
  );
  return (
    <View style={styles.section}>
      <SectionHeading title={t('cards.templates.overviewHeading')} />
      <RowGroup>
        <ListRow
          icon="expiry"
          title={t('cards.renewals.title')}
          subtitle={t('cards.renewals.summary')}
          trailing={
            renewalCount > 0 ? <Pill tone="warning" label={String(renewalCount)} /> : undefined
          }
          onPress={() => navigation.navigate('CardRenewals')}
        />
        <ListRow
          icon="history"
          title={t('cards.feed.title')}
          subtitle={t('cards.feed.summary')}
          onPress={() => navigation.navigate('CardFeed')}
        />
        <ListRow
          icon="timeOff"
          title={t('cards.extendAll.title')}
          subtitle={t('cards.extendAll.summary')}
          onPress={() => navigation.navigate('ExtendCards', {})}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm, gap: space.sm },
});

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../../domain/time';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';

export const DetailLinks = memo(function DetailLinks({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="history"
        title={t('insights.history.title')}
        subtitle={t('insights.history.link')}
        onPress={() => navigation.navigate('ClassHistory', { range })}
      />
      <ListRow
        icon="cash"
        title={t('insights.takings.title')}
        subtitle={t('insights.takings.link')}
        onPress={() => navigation.navigate('Takings', {})}
      />
      <ListRow
        icon="members"
        title={t('insights.lapsed.title')}
        subtitle={t('insights.lapsed.link')}
        onPress={() => navigation.navigate('LapsedMembers')}
      />
    </RowGroup>
  );
});

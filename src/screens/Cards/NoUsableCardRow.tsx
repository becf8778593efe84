import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StampCard } from '../../../domain/records';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';

/** Says why the member has no card in use, and opens the activity of `latestCard`. */
export function NoUsableCardRow({ latestCard }: { latestCard: StampCard | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeEnd = ({ name, remaining }: StampCard) =>
    remaining > 0
      ? t('cards.member.expired', { card: name, count: remaining })
      : t('cards.member.usedUp', { card: name });
  return (
    <RowGroup>
      <ListRow
        icon="stampCard"
        title={t('cards.member.none')}
        subtitle={latestCard && describeEnd(latestCard)}
        onPress={latestCard && (() => navigation.navigate('StampCard', { cardId: latestCard.id }))}
      />
    </RowGroup>
  );
}

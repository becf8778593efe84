import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { useAppSelector } from '../../store/hooks';
import { selectAttentionCount } from '../../store/selectors';

export function AttentionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attentionCount = useAppSelector(selectAttentionCount);
  if (attentionCount === 0) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<Icon name="warning" color="due" weight="duotone" />}
        title={t('settings.rows.attention')}
        trailing={<Pill tone="due" label={String(attentionCount)} />}
        onPress={() => navigation.navigate('NeedsAttention')}
      />
    </RowGroup>
  );
}

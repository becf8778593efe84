import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MEMBER_FILTERS, type MemberFilter } from '../../../../domain/memberDirectory';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { space } from '../../../theme/tokens';

interface Props {
  value: MemberFilter;
  onChange: (filter: MemberFilter) => void;
}

export function MemberFilters({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <ChoiceChips
        label={t('members.list.filterLabel')}
        options={MEMBER_FILTERS.map((filter) => ({
          value: filter,
          label: t(`members.list.filter.${filter}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen, past the padding of their parent.
  scroller: { marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg },
});

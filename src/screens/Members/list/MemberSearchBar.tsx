import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../../components/SearchField';
import { space } from '../../../theme/tokens';

interface Props extends PropsWithChildren {
  query: string;
  onChange: (query: string) => void;
}

/** Stays above a list of members while it scrolls, with `children` below the field. */
export function MemberSearchBar({ query, onChange, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <SearchField label={t('members.list.search')} value={query} onChangeText={onChange} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
    gap: space.sm,
  },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { Screen } from '../../components/Screen';

/** Replaces a screen whose member was deleted or merged while it was open. */
export function MissingMemberScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('members.missing.header')}>
      <EmptyView
        icon="member"
        title={t('members.missing.title')}
        message={t('members.missing.message')}
      >
        <Button
          variant="outline"
          label={t('members.missing.action')}
          onPress={() => navigation.goBack()}
        />
      </EmptyView>
    </Screen>
  );
}

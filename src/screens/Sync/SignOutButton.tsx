import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { signOut } from '../../store/accountActions';
import { useAppDispatch } from '../../store/hooks';

export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useAsyncAction();
  return (
    <Button
      variant="text"
      label={t('auth.signOut')}
      onPress={() => runAction(() => dispatch(signOut()))}
    />
  );
}

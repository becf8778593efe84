import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GlowPanel } from '../../components/GlowPanel';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { joinDetails } from '../../hooks/useFormat';
import { useStudio } from '../../hooks/useStudio';
import { useIsOwner } from '../../store/hooks';
import { formatTimeZone } from '../Auth/studioOptions';

export function StudioPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, currency, timeZone } = useStudio();
  const isOwner = useIsOwner();
  const buttonProps = isOwner && {
    'aria-label': t('settings.details.editLabel', { name }),
    onPress: () => navigation.navigate('StudioDetails'),
  };
  return (
    <GlowPanel {...buttonProps}>
      <Row gap="lg">
        <Logo size={52} />
        <Fill>
          <Text variant="heading">{name}</Text>
          <Text variant="caption">{joinDetails(currency, formatTimeZone(timeZone))}</Text>
        </Fill>
        {isOwner && <Icon name="edit" />}
      </Row>
    </GlowPanel>
  );
}

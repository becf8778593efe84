import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SALE_METHODS, type SaleMethod } from '../../../../domain/schemas/stampCards';
import { Icon } from '../../../components/Icon';
import { METHOD_TONES } from '../../../components/paymentAppearance';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { TONES } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, space } from '../../../theme/tokens';

export function SaleMethodButtons({ onSelect }: { onSelect: (method: SaleMethod) => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Row wrap align="stretch" testID="sale-methods">
      {SALE_METHODS.map((method) => {
        const { text, ground } = TONES[METHOD_TONES[method]];
        return (
          <Touchable
            key={method}
            onPress={() => onSelect(method)}
            style={[styles.button, { backgroundColor: colors[ground] }]}
          >
            <Icon name={method} color={text} weight="duotone" />
            <Text variant="subheading" color={text}>
              {t(`common.method.${method}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 56,
    paddingHorizontal: space.lg,
    borderRadius: radius.panel,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
});

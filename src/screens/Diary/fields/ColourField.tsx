import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClassDetails } from '../../../../domain/records';
import { CLASS_COLOURS } from '../../../../domain/schemas/classes';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius } from '../../../theme/tokens';

export function ColourField() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field } = useController<ClassDetails, 'colour'>({ name: 'colour' });
  const label = t('diary.field.colour');
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {CLASS_COLOURS.map(({ name, value }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`diary.colour.${name}`)}
            aria-checked={value === field.value}
            onPress={() => field.onChange(value)}
            style={[
              styles.ring,
              { borderColor: value === field.value ? colors.text : 'transparent' },
            ]}
          >
            <View style={[styles.swatch, { backgroundColor: value }]} />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  swatch: { flex: 1, borderRadius: radius.pill },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface Props extends FieldFrameProps {
  valueText: string;
  icon: IconName;
  onPress: () => void;
  /** Shows a clear button in place of the icon. */
  onClear?: () => void;
  disabled?: boolean;
}

/** An outlined field whose value is chosen in a picker. */
export function FieldButton({
  label,
  valueText,
  icon,
  onPress,
  onClear,
  hint,
  error,
  disabled,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          styles.outline,
          { backgroundColor: colors.surface, borderColor: error ? colors.due : colors.muted },
        ]}
      >
        <Touchable
          aria-label={`${label}: ${valueText}`}
          onPress={() => onPress()}
          disabled={disabled}
          style={styles.button}
        >
          <Text style={styles.value}>{valueText}</Text>
          {!onClear && <Icon name={icon} size={20} color="muted" />}
        </Touchable>
        {onClear && (
          <IconButton
            icon="close"
            color="muted"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderWidth: 1,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
  },
  button: {
    flex: 1,
    minHeight: 46,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  value: { flex: 1, fontSize: 16 },
});

import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import type { FieldProps } from './OutlinedInput';

interface Props {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which gives it a large touch target and one accessible element. */
export function SwitchRow({ label, hint, icon, value, onChange, disabled }: Props) {
  const { colors } = useTheme();
  const track = (
    <View
      style={[
        styles.track,
        value
          ? { alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.raised, borderColor: colors.muted },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.muted }]}>
        {value && <Icon name="check" size={14} color="accent" weight="bold" />}
      </View>
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow icon={icon} title={label} subtitle={hint} trailing={track} />
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FieldProps<Values> & Pick<Props, 'icon' | 'disabled'>) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    justifyContent: 'center',
  },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

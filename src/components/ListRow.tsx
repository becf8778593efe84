import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { CheckMark } from './CheckMark';
import { Icon, type IconName } from './Icon';
import { Fill } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron on a row that navigates. Null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox, or a radio button if `role` says so. */
  checked?: boolean;
  role?: 'radio' | 'link';
  destructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  checked,
  role,
  destructive,
  disabled,
}: ListRowProps) {
  const isCheckable = checked !== undefined;
  const hasChevron = onPress !== undefined && trailing === undefined && !isCheckable;
  const content = (
    <>
      {isCheckable && <CheckMark checked={checked} />}
      {icon && <Icon name={icon} color={destructive ? 'due' : 'accentText'} weight="duotone" />}
      {leading}
      <Fill>
        <Text variant="subheading" color={destructive ? 'due' : 'text'} style={styles.title}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Fill>
      {hasChevron ? <Icon name="next" size={18} color="muted" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={role ?? (isCheckable ? 'checkbox' : 'button')}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  title: { fontSize: 14 },
});

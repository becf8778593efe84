import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** Explains why there is no content. `children` are the buttons for what to do next. */
export function EmptyView({ icon, title, message, children }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors.accentTint }]}>
        <Icon name={icon} size={36} weight="duotone" />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  badge: {
    width: 72,
    height: 72,
    marginBottom: space.sm,
    borderRadius: radius.hero,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { minWidth: 184, marginTop: space.md, gap: space.sm },
});

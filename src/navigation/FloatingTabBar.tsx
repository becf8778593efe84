import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { useSnackbarClearance } from '../components/SnackbarProvider';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTabBarOffset } from '../components/useBottomInset';
import type { TabRoutes } from '../screens/routes';
import { useAppSelector } from '../store/hooks';
import { selectAttentionCount } from '../store/selectors';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space, TAB_BAR_HEIGHT } from '../theme/tokens';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Diary: 'diary',
  Members: 'members',
  Templates: 'templates',
  Insights: 'insights',
  Studio: 'studio',
};

function TabButton({
  name,
  isActive,
  onPress,
}: {
  name: keyof TabRoutes;
  isActive: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const badgeCount = useAppSelector((state) =>
    name === 'Studio' ? selectAttentionCount(state) : 0,
  );
  const label = t(`common.tab.${name}`);
  const color = isActive ? 'accentText' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={badgeCount > 0 ? t('common.tabWithBadge', { label, count: badgeCount }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        collapsable={false}
        style={[styles.pill, { backgroundColor: isActive ? colors.accentTint : colors.raised }]}
      >
        <Icon name={TAB_ICONS[name]} color={color} weight={isActive ? 'duotone' : 'regular'} />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.due }]}>
            <Text
              variant="smallLabel"
              color="dueGround"
              align="center"
              allowFontScaling={false}
              style={styles.label}
            >
              {badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="smallLabel"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { colors } = useTheme();
  const bottom = useTabBarOffset();
  useSnackbarClearance(bottom + TAB_BAR_HEIGHT);
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          bottom,
          backgroundColor: colors.raised,
          borderColor: colors.border,
          boxShadow: `0 6px 16px ${colors.shadow}`,
        },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabRoutes}
          isActive={index === state.index}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.hero,
    flexDirection: 'row',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: {
    width: 48,
    height: 30,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: 2,
    minWidth: 16,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  label: { fontSize: 11 },
});

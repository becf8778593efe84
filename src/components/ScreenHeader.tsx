import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider';
import { space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Fill } from './Row';
import { Text } from './Text';
import { HasTabBarContext } from './useBottomInset';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Controls at the right of the title. */
  actions?: ReactNode;
  /** Content below the title, on the header's ground. */
  headerContent?: ReactNode;
}

/** A tab's screen has a large title; any other screen has a back button. */
export function ScreenHeader({ title, subtitle, actions, headerContent }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(HasTabBarContext);
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.surface }}>
      <View style={styles.bar}>
        {!isTab && (
          <IconButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
        )}
        <Fill style={isTab ? styles.tabTitle : styles.title}>
          <Text
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Fill>
        {actions}
      </View>
      {headerContent}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { paddingHorizontal: space.sm },
  tabTitle: { paddingHorizontal: space.md },
});

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/text/AppText';
import { Glyph } from '@/components/text/Glyph';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { colors, type GlyphName, spacing } from '@/theme';

import type { TabParams } from './routes';

// iOS has no trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS: { name: keyof TabParams; icon: GlyphName }[] = [
  { name: 'Forecast', icon: 'weather-sunset' },
  { name: 'Calendar', icon: 'calendar-month-outline' },
  { name: 'Journal', icon: 'notebook-outline' },
  { name: 'Spots', icon: 'map-marker-outline' },
  { name: 'Settings', icon: 'tune-variant' },
];

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLayoutClass();
  const activeName = state.routes[state.index]?.name;
  const insetStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  function pressTab(name: keyof TabParams): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    // On the active tab, this event returns its stack to the first screen.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== activeName) {
      navigation.navigate(name);
    }
  }

  return (
    <View role="tablist" style={[styles.tabList, insetStyle]}>
      {TABS.map(({ name, icon }) => {
        const isActive = name === activeName;
        const color = isActive ? colors.primary : colors.foregroundTertiary;
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-label={t(`tabs.${name}`)}
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => pressTab(name)}
          >
            {isActive && <View style={styles.activeLine} />}
            <Glyph name={icon} size={24} color={color} />
            <AppText
              variant="overline"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={isCompact ? styles.compactTitle : styles.title}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabList: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.canvas,
  },
  tab: {
    flex: 1,
    maxWidth: 130,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  activeLine: {
    position: 'absolute',
    top: -1,
    width: 36,
    height: 2,
    backgroundColor: colors.primary,
  },
  title: { letterSpacing: 0.3 },
  compactTitle: { fontSize: 10, letterSpacing: 0 },
});

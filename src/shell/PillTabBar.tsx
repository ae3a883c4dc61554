import { column } from '@ui/column';
import { Icon } from '@ui/Icon';
import { themedStyles } from '@ui/look';
import { Text } from '@ui/Text';
import { corner, touch } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const TABS = [
  { route: 'index', word: 'list', icon: 'format-list-bulleted' },
  { route: 'map', word: 'map', icon: 'map-outline' },
  { route: 'favourites', word: 'favourites', icon: 'star-outline' },
  { route: 'conditions', word: 'conditions', icon: 'weather-partly-cloudy' },
  { route: 'settings', word: 'settings', icon: 'cog-outline' },
] as const;

export function PillTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[column, styles.tabs]}>
        {TABS.map(({ route, word, icon }) => {
          const active = state.routes[state.index]?.name === route;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={active}
              aria-label={t(`tabs.${word}`)}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`tabs.${word}`)}
              onPress={() => navigation.navigate(route, undefined, { merge: true })}
              style={styles.tab}
            >
              {/* Android drops the radius of a view whose background appears later, so it is keyed. */}
              <View key={String(active)} style={[styles.pill, active && styles.active]}>
                <Icon name={icon} colour={active ? 'text' : 'caption'} />
              </View>
              <Text kind="tag" colour={active ? 'text' : 'caption'} style={styles.label}>
                {t(`tabs.${word}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { backgroundColor: colours.bar, borderTopWidth: 1, borderColor: colours.hairline },
  tabs: { flexDirection: 'row', paddingHorizontal: 3 },
  // Each tab starts from its label's width, so that the long German ones fit at 320 dp.
  tab: { flexGrow: 1, minWidth: touch.least, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: {
    width: 52,
    height: 30,
    marginHorizontal: -2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.l,
  },
  label: { marginHorizontal: 3, letterSpacing: -0.15 },
  active: { backgroundColor: colours.selection },
}));

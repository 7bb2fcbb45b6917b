import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Page } from '@/components/Page';
import { Touchable } from '@/components/Touchable';
import type { Logbook } from '@/domain/log/logbook';
import { StatsTab } from '@/screens/analytics/StatsTab';
import { FuelTab } from '@/screens/fillUps/FuelTab';
import { RecordsTab } from '@/screens/records/RecordsTab';
import { SPACE } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';
import type { VehicleTabRoutes } from './routes';

const Tabs = createBottomTabNavigator<VehicleTabRoutes>();

const TABS = [
  { name: 'Fuel', icon: 'gas-pump', label: 'fillUps.tab', Content: FuelTab },
  { name: 'Records', icon: 'tools', label: 'records.tab', Content: RecordsTab },
  { name: 'Stats', icon: 'chart-line', label: 'analytics.tab', Content: StatsTab },
] as const;

/** Our own bar, because it grows with large text where the library's has a fixed height. */
function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      {TABS.map(({ name, icon, label }, index) => {
        const isChosen = index === state.index;
        const color = isChosen ? 'accentText' : 'muted';
        return (
          <Touchable
            key={name}
            // VoiceOver has no word for a tab, and would read it as plain text.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            label={t(label)}
            aria-selected={isChosen}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} size={18} color={color} />
            <AppText preset="badge" color={color}>
              {t(label)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** On desktop the other tabs stay drawn underneath, where the Tab key would reach them. */
function TabPage({ children }: PropsWithChildren) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <View inert={!isFocused} style={styles.page}>
      <Page isAboveTabBar>{children}</Page>
    </View>
  );
}

export function VehicleTabs({ logbook }: { logbook: Logbook }) {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false, title: logbook.vehicle.name }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, Content }) => (
        <Tabs.Screen key={name} name={name}>
          {() => (
            <TabPage>
              <Content logbook={logbook} />
            </TabPage>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1 },
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs, paddingVertical: SPACE.sm },
}));

import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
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
import { screenLayout } from './screenLayout';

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

export function VehicleTabs({ logbook }: { logbook: Logbook }) {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false, title: logbook.vehicle.name }}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, Content }) => (
        <Tabs.Screen key={name} name={name}>
          {() => (
            <Page isAboveTabBar>
              <Content logbook={logbook} />
            </Page>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs, paddingVertical: SPACE.sm },
}));

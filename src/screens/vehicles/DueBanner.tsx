import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { TO_BOTTOM_RIGHT } from '@/components/Hero';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useDueItems } from '@/hooks/useDueItems';
import { describeDue } from '@/i18n/dueText';
import { joinDetails } from '@/i18n/format';
import { BANNER_GRADIENTS } from '@/theme/palette';
import { RADIUS, SPACE } from '@/theme/scale';

/** The garage's most urgent due item, once it is near. */
export function DueBanner() {
  const navigation = useNavigation();
  const item = useDueItems()?.[0];
  if (!item || item.urgency === 'later') return null;

  const { headline, detail } = describeDue(item);
  const subtitle = joinDetails(item.vehicle.name, detail);
  return (
    <Touchable
      label={`${headline}, ${subtitle}`}
      onPress={() =>
        navigation.navigate('VehicleDetail', { vehicleId: item.vehicle.id, screen: 'Records' }, { pop: true })
      }
    >
      <LinearGradient colors={BANNER_GRADIENTS[item.urgency]} {...TO_BOTTOM_RIGHT} style={styles.banner}>
        <Icon name={item.urgency === 'overdue' ? 'exclamation-triangle' : 'bell'} color="heroStart" />
        <Column fill gap="xs">
          <AppText preset="strong" color="onBanner">
            {headline}
          </AppText>
          <AppText preset="detail" color="onBanner">
            {subtitle}
          </AppText>
        </Column>
        <Icon name="chevron-right" size={12} color="onBanner" />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card },
});

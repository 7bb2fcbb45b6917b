import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { usePlan } from '@/hooks/usePlan';
import { Missing } from '@/navigation/Missing';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { SPACE } from '@/theme/scale';
import { Capture } from './Capture';
import { ScanReview } from './ScanReview';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const [imageUri, setImageUri] = useState<string | null>(null);
  const { isPaid } = usePlan();

  // Reached by its address alone, a scan has no editor to hand its values to.
  if (!isPaid || !navigation.getState().routes.some(({ name }) => name === 'FillUpEditor')) return <Missing />;
  return (
    <Screen
      title={t(imageUri ? 'scan.review' : 'scan.open')}
      actions={
        <View style={styles.beta}>
          <Badge label={t('scan.beta')} color="accentOnTint" />
        </View>
      }
    >
      {imageUri ? (
        <ScanReview imageUri={imageUri} onRetake={() => setImageUri(null)} />
      ) : (
        <Capture onCaptured={setImageUri} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ beta: { marginRight: SPACE.md } });

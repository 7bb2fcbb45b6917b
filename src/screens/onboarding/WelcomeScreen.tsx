import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Page } from '@/components/Page';
import { PrivacyStep } from './PrivacyStep';
import { UnitsStep } from './UnitsStep';

export function WelcomeScreen() {
  const [hasReadPrivacy, setHasReadPrivacy] = useState(false);
  return (
    <Page>
      <SafeAreaView edges={['top']} style={styles.step}>
        {hasReadPrivacy ? <UnitsStep /> : <PrivacyStep onContinue={() => setHasReadPrivacy(true)} />}
      </SafeAreaView>
    </Page>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });

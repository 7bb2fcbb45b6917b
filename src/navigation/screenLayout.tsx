import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

function InertWhenCovered({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <View inert={!isFocused} style={styles.fill}>
      {children}
    </View>
  );
}

/** On desktop a covered screen or tab stays drawn underneath, where the Tab key would otherwise reach it. */
export function screenLayout({ children }: PropsWithChildren) {
  return <InertWhenCovered>{children}</InertWhenCovered>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

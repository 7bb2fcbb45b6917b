import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from './Stack';

/** Two cells across where they have room, which large text may not leave. */
export function Grid({ minWidth, children }: PropsWithChildren<{ minWidth: number }>) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap="md" style={styles.grid}>
      {Children.map(Children.toArray(children), (cell) => (
        <View style={[styles.cell, { flexBasis: minWidth * fontScale }]}>{cell}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});

import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../Stack';

interface FieldRowProps {
  minWidth?: number;
  /** How wide each field is against the others. Equal unless given. */
  shares?: number[];
}

/** Fields side by side, which move onto lines of their own when large text leaves them too little room. */
export function FieldRow({ minWidth = 100, shares = [], children }: PropsWithChildren<FieldRowProps>) {
  const { fontScale } = useWindowDimensions();

  function cell(share = 1) {
    return { flexGrow: share, flexShrink: 1, flexBasis: minWidth * share * fontScale };
  }

  return (
    <Row wrap style={styles.row}>
      {Children.map(children, (field, index) => (
        <View style={cell(shares[index])}>{field}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });

import type { PropsWithChildren } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';

interface OverlayProps {
  label: string;
  placement: 'center' | 'flex-end';
  onClose: () => void;
}

/** Dims the app under its content. A tap outside, Android's back and Escape all close it. */
export function Overlay({ label, placement, onClose, children }: PropsWithChildren<OverlayProps>) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // A sheet reaches the bottom edge, and pads itself.
  const paddingBottom = placement === 'center' ? bottom + SPACE.xl : 0;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { justifyContent: placement, paddingTop: top + SPACE.xl, paddingBottom }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({ scrim: { flex: 1, backgroundColor: palette.scrim } }));

import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '@/store/toast';
import { centered, RADIUS, SPACE } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';
import { Announced } from './Announced';
import { Button } from './Button';
import { Row } from './Stack';

const SHOWN_FOR_MS = 8000;

/** Clears the tab bar and the floating button above it. */
const DISTANCE_FROM_BOTTOM = 148;

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return;
    Keyboard.dismiss();
    const timer = setTimeout(hideToast, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    hideToast();
    return toast?.action?.onPress();
  }

  if (!toast) return null;
  return (
    <View style={[styles.anchor, { bottom: bottom + DISTANCE_FROM_BOTTOM }]}>
      <Row style={styles.toast}>
        <Announced style={styles.message}>{toast.message}</Announced>
        {toast.action && <Button preset="plain" label={toast.action.label} onPress={act} />}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  anchor: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, pointerEvents: 'box-none' },
  toast: {
    ...centered('narrow'),
    borderWidth: 1,
    borderRadius: RADIUS.button,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
    boxShadow: `0 6px 24px -6px ${palette.scrim}`,
  },
  message: { flex: 1, padding: SPACE.lg },
}));

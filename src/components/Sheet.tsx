import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centered, RADIUS, SPACE } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Stack';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes the whole height, which keeps a search field at its top clear of the keyboard. */
  isTall?: boolean;
}

export function Sheet({ title, onClose, isTall, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} placement="flex-end" onClose={onClose}>
      <View style={[styles.sheet, isTall && styles.fill, { paddingBottom: bottom + SPACE.lg }]}>
        <Row>
          <AppText preset="heading" role="heading" style={styles.fill}>
            {title}
          </AppText>
          <IconButton icon="times" color="muted" label={t('common.close')} onPress={onClose} />
        </Row>
        {children}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: {
    ...centered('narrow'),
    flexShrink: 1,
    gap: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  fill: { flex: 1 },
}));

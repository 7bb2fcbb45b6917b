import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { useDialog } from '@/store/dialog';
import { centered, RADIUS, SPACE } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

/** Shows the question that `askToConfirm` is waiting on. */
export function DialogHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { question } = useDialog();

  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);

  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive, answer } = question;
  return (
    <Overlay label={title} placement="center" onClose={() => answer(false)}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <AppText preset="heading" role="heading">
          {title}
        </AppText>
        <AppText color="muted">{message}</AppText>
        <Button label={confirmLabel} preset={isDestructive ? 'danger' : 'main'} onPress={() => answer(true)} />
        <Button label={cancelLabel} preset="plain" onPress={() => answer(false)} />
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  dialog: {
    ...centered('narrow'),
    width: '88%',
    flexGrow: 0,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  content: { gap: SPACE.md, padding: SPACE.xl, paddingBottom: SPACE.md },
}));

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { askToConfirm } from '@/store/dialog';

/** Asks before a changed editor closes. Gives back a function to call once its work is stored. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (mayLeave.current) return navigation.dispatch(data.action);

    void askToConfirm({
      title: t('common.discardTitle'),
      message: t('common.discardDetail'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });

  // Reloading or closing the tab leaves the editor too.
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return;
    const hold = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', hold);
    return () => window.removeEventListener('beforeunload', hold);
  }, [hasChanges]);

  return function allowLeaving() {
    mayLeave.current = true;
  };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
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

  return function allowLeaving() {
    mayLeave.current = true;
  };
}

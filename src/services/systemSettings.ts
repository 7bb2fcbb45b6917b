import { Linking, Platform } from 'react-native';
import { t } from '@/i18n';
import type { Action } from '@/store/toast';

/** The way to undo a refused permission. A page cannot open its browser's settings, so desktop has none. */
export function systemSettingsActions(): [Action] | [] {
  return Platform.OS === 'web' ? [] : [{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }];
}

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import type { FillUpDraft } from './useFillUpDraft';

/** A gentle warning that a missed fill-up would explain, shown until the driver says that there was one. */
export function MissedFillUpNotice({ draft, message }: { draft: FillUpDraft; message: string }) {
  const { t } = useTranslation();
  const missedPrevious = useWatch({ control: draft.control, name: 'missedPrevious' });
  const markMissed = { label: t('fillUps.warnings.missedOne'), onPress: () => draft.fill({ missedPrevious: true }) };
  return missedPrevious ? null : <Notice kind="warning" message={message} actions={[markMissed]} />;
}

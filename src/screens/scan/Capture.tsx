import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useApp } from '@/hooks/useApp';
import { useCameraPermission } from '@/hooks/useScan';
import { systemSettingsActions } from '@/services/systemSettings';
import { Viewfinder } from './Viewfinder';

export function Capture({ onCaptured }: { onCaptured: (imageUri: string | null) => void }) {
  const { t } = useTranslation();
  const { photos } = useApp();
  const permission = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const choosePhoto = { label: t('scan.choosePhoto'), onPress: () => photos.pickFromLibrary().then(onCaptured) };

  if (permission.data === undefined)
    return (
      <EmptyState icon="camera" title={t('scan.askingTitle')} detail={t('scan.noCameraDetail')} action={choosePhoto} />
    );
  if (hasFailed)
    return (
      <EmptyState
        icon="camera"
        title={t('scan.noCameraTitle')}
        detail={t('scan.noCameraDetail')}
        action={choosePhoto}
      />
    );
  if (permission.data)
    return <Viewfinder choosePhoto={choosePhoto} onCaptured={onCaptured} onFailed={() => setHasFailed(true)} />;
  return (
    <EmptyState icon="camera" title={t('scan.deniedTitle')} detail={t('scan.deniedDetail')} action={choosePhoto}>
      {[...systemSettingsActions(), { label: t('common.tryAgain'), onPress: permission.refetch }].map((action) => (
        <Button key={action.label} preset="plain" {...action} />
      ))}
    </EmptyState>
  );
}

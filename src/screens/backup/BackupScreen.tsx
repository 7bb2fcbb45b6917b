import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PageScroll } from '@/components/Page';
import type { Archive } from '@/domain/backup/archive';
import { Screen } from '@/navigation/Screen';
import { CreateSection } from './CreateSection';
import { RestorePreview } from './RestorePreview';
import { RestoreSection } from './RestoreSection';

export function BackupScreen() {
  const { t } = useTranslation();
  const [archive, setArchive] = useState<Archive | null>(null);

  return (
    <Screen title={t(archive ? 'backup.restore' : 'backup.title')}>
      {archive ? (
        <RestorePreview archive={archive} onClose={() => setArchive(null)} />
      ) : (
        <PageScroll>
          <CreateSection />
          <RestoreSection onOpened={setArchive} />
        </PageScroll>
      )}
    </Screen>
  );
}

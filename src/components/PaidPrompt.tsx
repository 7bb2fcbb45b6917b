import { useTranslation } from 'react-i18next';
import type { PaidFeature } from '@/domain/tier/entitlement';
import { usePaidGate } from '@/hooks/useAccess';
import { Badge } from './Badge';
import { CardButton } from './Card';
import { Icon } from './Icon';
import { Row } from './Stack';
import { TitleAndDetail } from './TitleAndDetail';

interface PaidPromptProps {
  feature: PaidFeature;
  title: string;
  detail?: string;
}

/** Stands where a paid feature would be, and opens Upgrade. */
export function PaidPrompt({ feature, title, detail }: PaidPromptProps) {
  const { t } = useTranslation();
  const offerUpgrade = usePaidGate(feature);
  return (
    <CardButton label={t('upgrade.locked', { title })} onPress={offerUpgrade}>
      <Row gap="md">
        <Icon name="lock" color="muted" />
        <TitleAndDetail title={title} detail={detail} />
        <Badge label={t('upgrade.plus')} color="accentOnTint" />
      </Row>
    </CardButton>
  );
}

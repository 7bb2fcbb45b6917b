import { useTranslation } from 'react-i18next';
import type { PaidFeature } from '@/domain/tier/entitlement';
import { usePaidGate } from '@/hooks/useAccess';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { CardButton } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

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
        <Column fill gap="xs">
          <AppText preset="strong">{title}</AppText>
          {detail && (
            <AppText preset="detail" color="muted">
              {detail}
            </AppText>
          )}
        </Column>
        <Badge label={t('upgrade.plus')} color="accentOnTint" />
      </Row>
    </CardButton>
  );
}

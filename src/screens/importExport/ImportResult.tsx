import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Announced } from '@/components/Announced';
import { Button } from '@/components/Button';
import { Form } from '@/components/forms/Form';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Stack';
import type { ImportPlan } from '@/domain/import/plan';
import type { StackNavigation } from '@/navigation/routes';
import { ImportTotals } from './ImportTotals';
import { SkippedRows } from './SkippedRows';

export function ImportResult({ plan, onUndo }: { plan: ImportPlan; onUndo: () => Promise<void> }) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  return (
    <Form submitLabel={t('common.done')} onSubmit={() => navigation.popTo('Vehicles')}>
      <Row gap="md">
        <IconDisc icon="check" />
        <Announced preset="title">{t('transfer.done')}</Announced>
      </Row>
      {plan.vehicles.map((vehicle) => vehicle.hasContent && <ImportTotals key={vehicle.source.key} plan={vehicle} />)}
      <SkippedRows rows={plan.skipped} />
      <Button preset="outline" icon="undo" label={t('transfer.undo')} onPress={onUndo} />
    </Form>
  );
}

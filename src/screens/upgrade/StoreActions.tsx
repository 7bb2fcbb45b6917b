import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { usePlan, usePurchase, useStorePrice } from '@/hooks/usePlan';
import { describeFailure } from '@/i18n/failures';
import type { Billing } from '@/services/billing/billing';

export function StoreActions({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const { isPaid } = usePlan();
  const price = useStorePrice(billing);
  const purchase = usePurchase(billing);

  return (
    <Column gap="sm">
      {purchase.data && <Notice kind="info" message={t(`upgrade.${purchase.data}`)} />}
      {purchase.error && <Notice kind="error" message={describeFailure(purchase.error)} />}
      {!isPaid && price.error && (
        <Notice
          kind="warning"
          message={describeFailure(price.error)}
          actions={[{ label: t('common.tryAgain'), onPress: price.refetch }]}
        />
      )}
      {!isPaid && !price.error && (
        <>
          <Button
            label={price.data ? t('upgrade.buy', { price: price.data }) : t('upgrade.asking')}
            isBusy={price.isPending || purchase.isPending}
            onPress={() => purchase.mutate('buy')}
          />
          <AppText preset="caption" color="muted" style={styles.smallPrint}>
            {t('upgrade.renews')}
          </AppText>
        </>
      )}
      <Row wrap spread>
        <Button
          preset="plain"
          label={t('upgrade.restore')}
          disabled={purchase.isPending}
          onPress={() => purchase.mutate('restore')}
        />
        <Button preset="plain" label={t('upgrade.manage')} onPress={() => billing.manage()} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ smallPrint: { textAlign: 'center' } });

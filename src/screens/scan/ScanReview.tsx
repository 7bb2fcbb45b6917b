import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Form } from '@/components/forms/Form';
import { Grid } from '@/components/Grid';
import { Notice } from '@/components/Notice';
import { PageScroll } from '@/components/Page';
import { Column } from '@/components/Stack';
import type { ScanFields } from '@/domain/receipts/readReceipt';
import { scanFormValues, type ScanFormValues, scannedIntoEditor } from '@/domain/receipts/scanForm';
import { useScannedFields } from '@/hooks/useScan';
import { useSettings } from '@/hooks/useSettings';
import { useReviewedScan } from '@/store/reviewedScan';
import { SPACE } from '@/theme/scale';
import { ScannedFields } from './ScannedFields';

function ScannedPhoto({ uri }: { uri: string }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.frame}>
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={t('scan.photo')}
        resizeMode="contain"
        style={styles.photo}
      />
    </Card>
  );
}

function ReviewForm({ imageUri, fields, onRetake }: { imageUri: string; fields: ScanFields; onRetake: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { volumeUnit } = useSettings();
  const { control, handleSubmit } = useForm({ defaultValues: scanFormValues(fields, volumeUnit) });
  const hasFigures = fields.quantity ?? fields.totalCost ?? fields.pricePerUnit;

  function handOver(values: ScanFormValues) {
    const editorKey = navigation.getState()?.routes.findLast(({ name }) => name === 'FillUpEditor')?.key;
    useReviewedScan.setState({ editorKey, values: scannedIntoEditor(values) });
    navigation.goBack();
  }

  return (
    <Form width="list" submitLabel={t('scan.use')} onSubmit={handleSubmit(handOver)}>
      <Grid minWidth={340}>
        <ScannedPhoto uri={imageUri} />
        <Column>
          <Notice kind={hasFigures ? 'info' : 'warning'} message={t(hasFigures ? 'scan.check' : 'scan.unreadable')} />
          <ScannedFields control={control} fields={fields} />
          <Button preset="outline" icon="camera" label={t('scan.again')} onPress={onRetake} />
        </Column>
      </Grid>
    </Form>
  );
}

export function ScanReview({ imageUri, onRetake }: { imageUri: string; onRetake: () => void }) {
  const { t } = useTranslation();
  const fields = useScannedFields(imageUri);

  if (fields) return <ReviewForm imageUri={imageUri} fields={fields} onRetake={onRetake} />;
  return (
    <PageScroll>
      <ScannedPhoto uri={imageUri} />
      <Notice kind="info" message={t('scan.reading')} />
    </PageScroll>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, padding: SPACE.sm },
  photo: { flexGrow: 1, minHeight: 240 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
import type { SkippedRow } from '@/domain/import/readSource';
import { describeSkip } from '@/i18n/failures';
import { SPACE } from '@/theme/scale';

export function SkippedLine({ row }: { row: SkippedRow }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" accessible>
      <Icon name="ban" color={row.cause === 'duplicate' ? 'muted' : 'bad'} />
      <Column fill gap="xs">
        <AppText preset="label">{t('transfer.line', { line: row.line, file: row.file })}</AppText>
        <AppText preset="detail" color="muted">
          {describeSkip(row)}
        </AppText>
      </Column>
    </Row>
  );
}

export function SkippedRows({ rows }: { rows: SkippedRow[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('transfer.skipped', { count: rows.length });

  if (rows.length === 0) return null;
  return (
    <>
      <Button preset="outline" icon="exclamation-triangle" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <FlatList
            data={rows}
            renderItem={({ item }) => <SkippedLine row={item} />}
            tabIndex={0}
            contentContainerStyle={styles.list}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.md } });

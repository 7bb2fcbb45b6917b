import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Form } from '@/components/forms/Form';
import { Notice } from '@/components/Notice';
import { PageScroll } from '@/components/Page';
import { ProgressBar } from '@/components/ProgressBar';
import type { CsvFile, Question } from '@/domain/csv/sheet';
import type { ImportPlan } from '@/domain/import/plan';
import { Refusal } from '@/domain/log/refusal';
import { useImport } from '@/hooks/useImport';
import { describeFailure } from '@/i18n/failures';
import { signalSaved } from '@/services/haptics';
import { showToast } from '@/store/toast';
import { FileOptions, FileQuestions } from './FileOptions';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { ImportTotals } from './ImportTotals';
import { SkippedRows } from './SkippedRows';

/** Rows can still be read with these open, but may be read wrongly. */
const MUST_ANSWER: Question['about'][] = ['dateOrder', 'encoding'];

export function ImportFlow({ files, onClose }: { files: CsvFile[]; onClose: () => void }) {
  const { t } = useTranslation();
  const { preview, progress, commit, undo, changeFile, sendTo } = useImport(files);
  const [imported, setImported] = useState<ImportPlan | null>(null);
  const plan = preview.data;
  const cancel = <Button preset="plain" label={t('common.cancel')} onPress={onClose} />;

  async function confirm(shown: ImportPlan) {
    const questions = shown.sheets.flatMap((sheet) => sheet.questions);
    if (questions.some(({ about }) => MUST_ANSWER.includes(about))) throw new Refusal('questionOpen');
    await commit(shown);
    signalSaved();
    setImported(shown);
  }

  async function takeBack(committed: ImportPlan) {
    await undo(committed);
    showToast(t('transfer.undone'));
    onClose();
  }

  if (imported) return <ImportResult plan={imported} onUndo={() => takeBack(imported)} />;
  if (!plan) {
    return (
      <PageScroll>
        {preview.error ? (
          <Notice kind="error" message={describeFailure(preview.error)} />
        ) : (
          <ProgressBar label={t('transfer.reading')} fraction={progress} />
        )}
        {cancel}
      </PageScroll>
    );
  }
  return (
    <Form
      submitLabel={t('transfer.import')}
      progress={progress}
      isWaiting={preview.isFetching}
      onSubmit={() => confirm(plan)}
    >
      {plan.sheets.map((sheet, index) => (
        <FileQuestions key={index} sheet={sheet} onChange={(choices) => changeFile(index, choices)} />
      ))}
      {plan.vehicles.map((vehicle) => (
        <ImportTotals
          key={vehicle.source.key}
          plan={vehicle}
          onSendTo={(target) => sendTo(vehicle.source.key, target)}
        />
      ))}
      <SkippedRows rows={plan.skipped} />
      {plan.sheets.map((sheet, index) => (
        <FileOptions key={index} sheet={sheet} onChange={(choices) => changeFile(index, choices)} />
      ))}
      <ImportPreview plan={plan} />
      {cancel}
    </Form>
  );
}

import { type PropsWithChildren, useRef, useState } from 'react';
import { View } from 'react-native';
import { describeFailure } from '@/i18n/failures';
import { centered, type MAX_WIDTH, SPACE } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Column } from '../Stack';
import { KeyboardLayout } from './KeyboardLayout';

interface FormProps {
  submitLabel: string;
  /** If it rejects, the form says why and keeps what was typed. */
  onSubmit: () => unknown;
  width?: keyof typeof MAX_WIDTH;
  /** For long work, how much of it is done. */
  progress?: number;
  /** Holds the button while what it would submit is still being worked out. */
  isWaiting?: boolean;
}

/** The shell of every form: fields that scroll, and a main button pinned above the keyboard. */
export function Form({
  submitLabel,
  onSubmit,
  width = 'form',
  progress,
  isWaiting = false,
  children,
}: PropsWithChildren<FormProps>) {
  const styles = useStyles();
  const [isSaving, setIsSaving] = useState(false);
  const isBusy = isSaving || isWaiting;
  const [failure, setFailure] = useState<string | null>(null);
  // A second tap can land before the button is drawn as busy.
  const isSubmitting = useRef(false);

  async function submit() {
    if (isSubmitting.current || isWaiting) return;
    isSubmitting.current = true;
    setIsSaving(true);
    setFailure(null);
    try {
      await onSubmit();
    } catch (error) {
      setFailure(describeFailure(error));
    }
    isSubmitting.current = false;
    setIsSaving(false);
  }

  const footer = (
    <View style={styles.footer}>
      <Column gap="sm" style={[centered(width), styles.footerContent]}>
        {failure && <Notice kind="error" message={failure} />}
        {isBusy && progress !== undefined && <ProgressBar label={submitLabel} fraction={progress} />}
        <Button label={submitLabel} isBusy={isBusy} onPress={submit} />
      </Column>
    </View>
  );

  return (
    <KeyboardLayout footer={footer} contentStyle={[centered(width), styles.fields]} onEnter={submit}>
      {children}
    </KeyboardLayout>
  );
}

const useStyles = themedStyles((palette) => ({
  fields: { gap: SPACE.md, padding: SPACE.lg },
  footer: { backgroundColor: palette.page },
  footerContent: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));

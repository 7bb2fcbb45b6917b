import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { verifyCode } from '@/api/auth';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Form } from '@/components/forms/Form';
import { TextField } from '@/components/forms/TextField';
import { problem } from '@/domain/forms/fields';
import { useApp } from '@/hooks/useApp';
import { LIMITS } from '@contract/limits';
import { displayNameSchema, type Session } from '@contract/wire';
import type { SentCode } from './EmailForm';

const schema = z.object({
  code: z
    .string()
    .transform((typed) => typed.replace(/\D/g, ''))
    .refine((code) => code.length === LIMITS.codeDigits, problem('notACode')),
  displayName: z.string().refine((name) => displayNameSchema.safeParse(name).success, problem('nameTooLong')),
});

interface CodeFormProps {
  sent: SentCode;
  onVerified: (session: Session) => Promise<void>;
  onStartOver: () => void;
}

export function CodeForm({ sent: { email, requestId }, onVerified, onStartOver }: CodeFormProps) {
  const { t } = useTranslation();
  const { http } = useApp();
  const { control, handleSubmit } = useForm({
    defaultValues: { code: '', displayName: '' },
    resolver: zodResolver(schema),
  });

  async function verify(typed: z.infer<typeof schema>) {
    await onVerified(await verifyCode(http, { ...typed, requestId }));
  }

  return (
    <Form width="narrow" submitLabel={t('sync.signIn')} onSubmit={handleSubmit(verify)}>
      <AppText color="muted">{t('sync.codeSent', { email })}</AppText>
      <TextField
        control={control}
        name="code"
        label={t('sync.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <TextField
        control={control}
        name="displayName"
        label={t('sync.name')}
        hint={t('sync.nameHint')}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <Button preset="plain" label={t('sync.startOver')} onPress={onStartOver} />
    </Form>
  );
}

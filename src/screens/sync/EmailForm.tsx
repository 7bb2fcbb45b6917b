import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requestCode } from '@/api/auth';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Form } from '@/components/forms/Form';
import { TextField } from '@/components/forms/TextField';
import { Point } from '@/components/Point';
import { emailField } from '@/domain/forms/fields';
import { useSession } from '@/hooks/useAccount';
import { useApp } from '@/hooks/useApp';
import { StatusLine } from './StatusCard';

export interface SentCode {
  email: string;
  requestId: string;
}

const schema = z.object({ email: emailField });

export function EmailForm({ onSent }: { onSent: (sent: SentCode) => void }) {
  const { t } = useTranslation();
  const { http, server } = useApp();
  const { account } = useSession();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: account?.email ?? '' },
    resolver: zodResolver(schema),
  });

  async function send({ email }: { email: string }) {
    onSent({ email, ...(await requestCode(http, email)) });
  }

  if (!server) return <EmptyState icon="sync-alt" title={t('sync.states.off')} detail={t('refusals.noServer')} />;
  return (
    <Form width="narrow" submitLabel={t('sync.sendCode')} onSubmit={handleSubmit(send)}>
      <Card>
        <Point icon="sync-alt" title={t('sync.pitchTitle')} detail={t('sync.pitch')} />
        <StatusLine />
      </Card>
      <TextField
        control={control}
        name="email"
        label={t('sync.email')}
        hint={t('sync.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Form>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '@/components/AppText';
import { optionsOf } from '@/components/choice';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Form } from '@/components/forms/Form';
import { TextField } from '@/components/forms/TextField';
import { Section } from '@/components/Section';
import { emailField } from '@/domain/forms/fields';
import type { Vehicle } from '@/domain/log/entities';
import { useInvite } from '@/hooks/useSharing';
import { showToast } from '@/store/toast';
import { INVITED_ROLES } from '@contract/roles';
import { People } from './People';

const schema = z.object({ email: emailField, role: z.enum(INVITED_ROLES) });

export function InviteForm({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const invite = useInvite();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { email: '', role: 'editor' as const },
    resolver: zodResolver(schema),
  });
  const role = useWatch({ control, name: 'role' });

  async function send(typed: z.infer<typeof schema>) {
    await invite({ ...typed, vehicleId: vehicle.id });
    showToast(t('sharing.invited', typed));
    reset();
  }

  return (
    <Form submitLabel={t('sharing.invite')} onSubmit={handleSubmit(send)}>
      <People vehicle={vehicle} />
      <Section title={t('sharing.inviteTitle', { name: vehicle.name })}>
        <AppText preset="detail" color="muted">
          {t('sharing.whatIsShared')}
        </AppText>
        <TextField
          control={control}
          name="email"
          label={t('sync.email')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ChoiceField
          control={control}
          name="role"
          label={t('sharing.role')}
          hint={t(`sharing.roleHints.${role}`)}
          options={optionsOf(INVITED_ROLES, (option) => t(`sharing.roles.${option}`))}
        />
      </Section>
    </Form>
  );
}

import { useMemo } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '@/components/Disclosure';
import { Suggestions } from '@/components/forms/Suggestions';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { splitTags, toggleTag } from '@/domain/fillUps/tags';
import { recentValues } from '@/domain/log/recent';
import type { FillUpDraft } from './useFillUpDraft';

export function ExtraFields({ draft }: { draft: FillUpDraft }) {
  const { t } = useTranslation();
  const { control, others, original, fill } = draft;
  const { errors } = useFormState({ control });
  const [tags, missedPrevious] = useWatch({ control, name: ['tags', 'missedPrevious'] });
  const recentTags = useMemo(() => recentValues(others.entries, ({ fillUp }) => fillUp.tags), [others]);

  return (
    <Disclosure
      label={t('fillUps.moreFields')}
      startsOpen={Boolean(tags || original?.notes)}
      mustShow={Boolean(missedPrevious || errors.tags || errors.notes)}
    >
      <TextField
        control={control}
        name="tags"
        label={t('fillUps.tags')}
        hint={t('fillUps.tagsHint')}
        autoCapitalize="none"
      />
      <Suggestions
        role="checkbox"
        values={recentTags}
        chosen={splitTags(tags)}
        onPick={(tag) => fill({ tags: toggleTag(tags, tag) })}
      />
      <TextField control={control} name="notes" label={t('fillUps.notes')} multiline />
      <SwitchField
        control={control}
        name="missedPrevious"
        label={t('fillUps.missedPrevious')}
        detail={t('fillUps.missedPreviousHint')}
      />
    </Disclosure>
  );
}

import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { Input } from './Input';

interface SearchInputProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchInput({ label, query, onChange }: SearchInputProps) {
  const { t } = useTranslation();
  const clear = (
    <IconButton icon="times-circle" color="muted" label={t('common.clearSearch')} onPress={() => onChange('')} />
  );
  return (
    <Input
      label={label}
      placeholder={label}
      icon="search"
      inputMode="search"
      autoCorrect={false}
      value={query}
      onChangeText={onChange}
      accessory={query !== '' && clear}
    />
  );
}

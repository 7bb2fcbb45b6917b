import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, Platform, StyleSheet } from 'react-native';
import { matching } from '@/domain/text/search';
import { SPACE } from '@/theme/scale';
import { AppText } from '../AppText';
import type { ChoiceProps, Option } from '../choice';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { SearchInput } from './SearchInput';

const MOST_WITHOUT_SEARCH = 12;

function PickerSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MOST_WITHOUT_SEARCH;

  function choose(option: Option<Value>) {
    onClose();
    return onChange(option.value);
  }

  function renderOption({ item }: { item: Option<Value> }) {
    const isChosen = item.value === value;
    return (
      <Touchable
        role="radio"
        label={item.label}
        aria-checked={isChosen}
        onPress={() => choose(item)}
        style={styles.option}
      >
        <AppText preset={isChosen ? 'strong' : 'body'} style={styles.label}>
          {item.label}
        </AppText>
        {isChosen && <Icon name="check" />}
      </Touchable>
    );
  }

  return (
    <Sheet title={label} onClose={onClose} isTall={isSearchable}>
      {isSearchable && <SearchInput label={t('common.search')} query={query} onChange={setQuery} />}
      <FlatList
        data={matching(options, query, (option) => option.label)}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={MOST_WITHOUT_SEARCH}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode={Platform.OS === 'android' ? 'on-drag' : 'none'}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<AppText color="muted">{t('common.noMatches')}</AppText>}
      />
    </Sheet>
  );
}

interface PickerProps<Value> extends ChoiceProps<Value> {
  /** Draws the control that shows the chosen option's label and opens the sheet. */
  children: (chosen: string, open: () => void) => ReactNode;
}

export function Picker<Value>({ children, ...choice }: PickerProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {children(chosen?.label ?? choice.placeholder ?? String(choice.value), open)}
      {isOpen && <PickerSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    paddingRight: SPACE.md,
  },
  label: { flex: 1 },
});

import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { monthOf } from '@/domain/time/calendar';
import { formatMonth } from '@/i18n/format';
import { centered, SPACE } from '@/theme/scale';
import { AppText } from './AppText';
import { FLOATING_BUTTON_ROOM } from './DiscButton';
import { KeyboardAwareScrollView } from './forms/KeyboardLayout';
import { Column } from './Stack';

interface MonthListProps<Item> {
  /** Oldest first, as histories are kept. */
  items: Item[];
  idOf: (item: Item) => string;
  dayOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** What scrolls above the first row. */
  children: ReactNode;
}

/** FlashList's own distance on phones. On desktop it would draw twice as far before showing anything. */
const DRAWN_AHEAD = 250;

const ROOM_FOR_RESULTS = 64;

// A row that was just saved belongs in view at the top, not scrolled away to hold the old first row in place.
const LET_ROWS_MOVE = { disabled: true };

function ScrollAboveKeyboard(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={ROOM_FOR_RESULTS} />;
}

/** A virtualised list of logs, newest first under a heading for each month. */
export function MonthList<Item>({ items, idOf, dayOf, renderItem, children }: MonthListProps<Item>) {
  const newestFirst = useMemo(() => [...items].reverse(), [items]);

  function renderRow({ item, index }: { item: Item; index: number }) {
    const month = monthOf(dayOf(item));
    const above = newestFirst[index - 1];
    const startsMonth = !above || monthOf(dayOf(above)) !== month;
    return (
      <View style={[styles.column, styles.row]}>
        {startsMonth && (
          <AppText preset="overline" color="muted" role="heading" style={styles.month}>
            {formatMonth(month)}
          </AppText>
        )}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <FlashList
      data={newestFirst}
      drawDistance={DRAWN_AHEAD}
      keyExtractor={idOf}
      renderItem={renderRow}
      ListHeaderComponent={<Column style={[styles.column, styles.header]}>{children}</Column>}
      maintainVisibleContentPosition={LET_ROWS_MOVE}
      renderScrollComponent={ScrollAboveKeyboard}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_BUTTON_ROOM },
  column: { ...centered('list'), paddingHorizontal: SPACE.lg },
  header: { paddingTop: SPACE.lg },
  row: { paddingTop: SPACE.sm },
  month: { paddingVertical: SPACE.sm },
});

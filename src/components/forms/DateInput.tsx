import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { dayOf, localClockTime, localMoment } from '@/domain/time/calendar';
import { formatClockTime, formatFullDay } from '@/i18n/format';
import { SPACE } from '@/theme/scale';
import { useTheme } from '@/theme/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { useInputStyles } from './inputStyles';

export interface DateInputProps {
  label: string;
  /** A day, or a clock time when `withTime` is set. Empty for none. */
  value: string;
  onChange: (value: string) => void;
  withTime?: boolean;
  isOptional?: boolean;
}

/** Android has one dialog for the date and another for the time. */
function pickOnAndroid(start: Date, withTime: boolean, onPicked: (moment: Date) => void) {
  function pickTime(value: Date) {
    DateTimePickerAndroid.open({ mode: 'time', value, onValueChange: (_, moment) => onPicked(moment) });
  }
  DateTimePickerAndroid.open({
    mode: 'date',
    value: start,
    onValueChange: (_, day) => (withTime ? pickTime(day) : onPicked(day)),
  });
}

export function DateInput({ label, value, onChange, withTime = false, isOptional }: DateInputProps) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const { scheme } = useTheme();
  const [wheel, setWheel] = useState<Date | null>(null);
  const format = withTime ? formatClockTime : formatFullDay;
  const shown = value ? format(value) : t('common.notSet');

  function choose(moment: Date) {
    const clockTime = localClockTime(moment);
    onChange(withTime ? clockTime : dayOf(clockTime));
    setWheel(null);
  }

  function open() {
    const start = value ? localMoment(value) : new Date();
    Keyboard.dismiss();
    if (Platform.OS === 'android') pickOnAndroid(start, withTime, choose);
    else setWheel(start);
  }

  return (
    <View style={inputStyles.box}>
      <Touchable label={`${label}: ${shown}`} onPress={open} style={[styles.opener, inputStyles.spaced]}>
        <Icon name="calendar-alt" size={14} color="muted" />
        <AppText style={[inputStyles.text, !value && inputStyles.computed]}>{shown}</AppText>
      </Touchable>
      {isOptional && value !== '' && (
        <IconButton
          icon="times-circle"
          color="muted"
          label={t('common.clear', { label })}
          onPress={() => onChange('')}
        />
      )}
      {wheel && (
        <Sheet title={label} onClose={() => setWheel(null)}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.sheet}>
            <DateTimePicker
              accessibilityLabel={t('common.dateWheel')}
              value={wheel}
              mode={withTime ? 'datetime' : 'date'}
              display="spinner"
              themeVariant={scheme}
              onValueChange={(_, moment) => setWheel(moment)}
              style={styles.wheel}
            />
            <Button label={t('common.done')} onPress={() => choose(wheel)} />
            <Button label={t('common.cancel')} preset="plain" onPress={() => setWheel(null)} />
          </ScrollView>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  sheet: { gap: SPACE.sm },
  wheel: { alignSelf: 'center' },
});

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { tap } from '@test/driver';
import { renderApp } from '@test/renderApp';

it('asks for the date, then the time', async () => {
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({ mode, value, onValueChange }) => {
    const picked = mode === 'date' ? dayjs('2024-03-09') : dayjs(value).hour(8).minute(15);
    onValueChange?.({ nativeEvent: { timestamp: picked.valueOf(), utcOffset: 0 } }, picked.toDate());
  });
  await renderApp();
  await tap('Add fill-up to Civic');

  await tap(/^Date and time/);

  expect(screen.getByText(/Mar 9, 2024, 8:15/)).toBeOnTheScreen();
});

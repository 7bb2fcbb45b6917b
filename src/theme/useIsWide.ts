import { useWindowDimensions } from 'react-native';

const TWO_PANES_FROM = 900;

/** Whether there is room for the vehicles beside whatever is open. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= TWO_PANES_FROM;
}

import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { TitleBar } from '@/components/TitleBar';

/** The title bar of a screen in the stack. */
export function HeaderBar(props: PropsWithChildren<{ title: string }>) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === key);
  return <TitleBar {...props} onBack={isFirstScreen ? undefined : () => navigation.goBack()} />;
}

import '@/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync as holdSplash } from 'expo-splash-screen';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from '@/components/CrashGuard';
import { DialogHost } from '@/components/DialogHost';
import { KeyboardProvider } from '@/components/forms/KeyboardLayout';
import { ToastHost } from '@/components/ToastHost';
import { createQueryClient } from '@/hooks/queries';
import { BackgroundWork } from '@/navigation/BackgroundWork';
import { ScreenStack } from '@/navigation/ScreenStack';
import { Startup } from '@/navigation/Startup';
import type { Services } from '@/services/services';
import { ThemeProvider } from '@/theme/theme';

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <CrashGuard>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <Startup services={services}>
                <ScreenStack />
                <BackgroundWork />
                <ToastHost />
                <DialogHost />
              </Startup>
            </ThemeProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </CrashGuard>
  );
}

export function registerApp(services: Services): void {
  void holdSplash();
  registerRootComponent(() => <App services={services} />);
}

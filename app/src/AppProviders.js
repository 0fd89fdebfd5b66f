import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import KeyboardArea from './components/KeyboardArea';
import { DeviceContext } from './state/device';
import { darkTheme, lightTheme } from './theme';

// A request made offline fails at once instead of waiting, and no response outlives its screen, so none reaches the next account.
const REQUEST_OPTIONS = { networkMode: 'always', retry: false, gcTime: 0 };

const createQueryClient = () =>
  new QueryClient({ defaultOptions: { queries: { ...REQUEST_OPTIONS, refetchOnWindowFocus: false }, mutations: REQUEST_OPTIONS } });

const AppProviders = ({ device, children }) => {
  const [queryClient] = useState(createQueryClient);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider theme={theme}>
              <KeyboardArea>{children}</KeyboardArea>
            </ThemeProvider>
          </QueryClientProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default AppProviders;

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { recordTouchStart } from '@/interaction/doubleTap';
import type { AppServices } from '@/services/AppServices';
import { FONT_ASSETS } from '@/theme/fontAssets';
import { LaunchErrorScreen } from './LaunchErrorScreen';
import { RunningApp } from './RunningApp';
import { useLaunch } from './useLaunch';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { launch, restart } = useLaunch(services);
  const isLoading = launch.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView onTouchStart={recordTouchStart}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {launch.status === 'ready' ? (
            <RunningApp runtime={launch.runtime} />
          ) : (
            <LaunchErrorScreen error={launch.error} services={services} onRetry={restart} />
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

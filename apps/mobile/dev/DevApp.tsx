import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { App } from '@/root/App';
import type { AppServices } from '@/services/AppServices';
import { createDevServices } from './createDevServices';
import { DevMenu } from './menu/DevMenu';
import { SampleTranscriptBanner } from './SampleTranscriptBanner';

/** The app on development services, with the dev menu above it. */
export function DevApp(): ReactNode {
  const [services, setServices] = useState<AppServices | null>(null);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    void createDevServices().then(setServices);
  }, []);

  if (!services) return null;
  return (
    <View style={{ flex: 1 }}>
      <App key={launchCount} services={services} />
      <SampleTranscriptBanner httpClient={services.httpClient} />
      <DevMenu services={services} onRelaunch={() => setLaunchCount((count) => count + 1)} />
    </View>
  );
}

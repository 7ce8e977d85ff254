import type { AxiosInstance } from 'axios';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '@/components/common';
import { navigationRef } from '@/navigation/navigationRef';
import { LIGHT_COLORS } from '@/theme/colors';
import { apiSettings } from './apiSettings';
import { devSettings } from './devSettings';
import { TOP_INSET } from './topInset';

/** Says that a transcript is the dev API's sample, until it is sent for feedback or the screen changes. */
export function SampleTranscriptBanner({ httpClient }: { httpClient: AxiosInstance }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => navigationRef.addListener('state', () => setIsVisible(false)), []);
  useEffect(() => {
    const interceptorId = httpClient.interceptors.response.use((response) => {
      if (response.config.url === '/transcribe')
        setIsVisible(apiSettings.getState().isSampleTranscriptEnabled);
      if (response.config.url === '/feedback') setIsVisible(false);
      return response;
    });
    return () => httpClient.interceptors.response.eject(interceptorId);
  }, [httpClient]);

  if (!isVisible || devSettings.getState().isMenuHidden) return null;
  return (
    <Pressable role="button" onPress={() => setIsVisible(false)} style={styles.banner}>
      <AppText variant="caption" color="onImage">
        Sample transcript, not your words. Set TRANSCRIPTION_BASE_URL for real ones.
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: TOP_INSET + 2,
    left: 56,
    right: 8,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: 12,
    backgroundColor: LIGHT_COLORS.info,
  },
});

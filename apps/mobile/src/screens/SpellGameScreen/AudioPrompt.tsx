import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/common';
import { useClip } from '@/hooks/useClip';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import { useStyles } from './styles';

const SLOW_RATE = 0.6;

/** Plays the word once on appearing. */
export function AudioPrompt({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const clip = useClip({ url });
  const slowClip = useClip({ url, rate: SLOW_RATE });
  const playWord = useEffectEvent(clip.playClip);
  useEffect(() => playWord(), []);

  return (
    <View style={styles.audioControls}>
      <IconButton
        icon={clip.status === 'playing' ? 'graphic-eq' : 'volume-up'}
        label={t('games.spell.replay')}
        color="imageInk"
        size={64}
        isBusy={useDelayedFlag(clip.status === 'loading')}
        onPress={clip.playClip}
        style={styles.replayButton}
      />
      <Button
        icon={slowClip.status === 'playing' ? 'graphic-eq' : 'slow-motion-video'}
        label={t('games.spell.replaySlowly')}
        variant="card"
        size="small"
        onPress={slowClip.playClip}
        style={styles.slowButton}
      />
    </View>
  );
}

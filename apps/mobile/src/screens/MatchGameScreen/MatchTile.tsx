import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { LinearTransition, ZoomIn } from 'react-native-reanimated';
import { AppText, Icon, Touchable } from '@/components/common';
import { FittedWord } from '@/components/game/FittedWord';
import { DURATIONS_MS } from '@/theme';
import { useStyles } from './styles';

export type TileState = 'idle' | 'selected' | 'disabled' | 'matched';

interface MatchTileProps {
  side: 'word' | 'meaning';
  text: string;
  /** A translation is short, so it is set larger than a definition. */
  isTranslation?: boolean;
  state: TileState;
  onPress(): void;
}

export function MatchTile({ side, text, isTranslation = false, state, onPress }: MatchTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = state === 'selected';
  const label =
    side === 'word' ? (
      <FittedWord text={text} color={isSelected ? 'onPrimary' : 'textPrimary'} />
    ) : (
      <AppText variant="chip" align="center" style={isTranslation && styles.translation}>
        {text}
      </AppText>
    );

  return (
    <Animated.View layout={LinearTransition.duration(DURATIONS_MS.normal)} style={styles[`${side}Cell`]}>
      {state === 'matched' ? (
        <View
          accessible
          aria-label={t('games.match.matched', { text })}
          style={[styles.tile, styles.matchedTile, styles[`${side}Half`]]}
        >
          {label}
        </View>
      ) : (
        <Touchable
          aria-selected={isSelected}
          disabled={state === 'disabled'}
          onPress={onPress}
          style={[styles.tile, styles[`${side}Tile`], isSelected && styles.selectedTile]}
        >
          {label}
        </Touchable>
      )}
      {state === 'matched' && side === 'meaning' && (
        <Animated.View entering={ZoomIn.duration(DURATIONS_MS.normal)} style={styles.badge}>
          <Icon name="check" size={14} color="onPrimary" />
        </Animated.View>
      )}
    </Animated.View>
  );
}

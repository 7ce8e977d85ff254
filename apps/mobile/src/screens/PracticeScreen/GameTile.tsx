import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Illustration, Panel } from '@/components/common';
import type { Game } from '@/domain/games/GameRound';
import type { Tone } from '@/theme';
import { GameCaption } from './GameCaption';
import { useStyles } from './styles';

interface GameTileProps {
  game: Game;
  tone: Tone;
  /** A locked game still opens, and suggests words to save. */
  isLocked: boolean;
  onPress(): void;
}

export function GameTile({ game, tone, isLocked, onPress }: GameTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Panel tone={tone} onPress={onPress} style={styles.gameTile}>
      <Illustration name={game} style={styles.gamePicture} />
      <View style={styles.gameCaption}>
        <GameCaption game={game} isLocked={isLocked} />
      </View>
    </Panel>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '@/components/common';
import type { Game } from '@/domain/games/GameRound';
import { useStyles } from './styles';

interface GameCaptionProps {
  game: Game;
  isLocked: boolean;
  /** Replaces the game's description, unless the game is locked. */
  notice?: string;
}

export function GameCaption({ game, isLocked, notice }: GameCaptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.gameTitleRow}>
        {isLocked && <Icon name="lock" size={14} color="textSecondary" />}
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5} style={styles.gameTitle}>
          {t(`games.${game}.title`)}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {isLocked ? t('games.locked.title') : (notice ?? t(`games.${game}.description`))}
      </AppText>
    </>
  );
}

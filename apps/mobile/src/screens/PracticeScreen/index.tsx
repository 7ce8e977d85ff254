import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Screen, ScrollBody, SectionHeader, TabHeader } from '@/components/common';
import { countMissingWords } from '@/domain/games/selectGameCards';
import { useCards } from '@/hooks/useCards';
import { GameTile } from './GameTile';
import { ReviewHero } from './ReviewHero';
import { StoryTile } from './StoryTile';
import { useStyles } from './styles';

const GAME_ROWS = [
  [
    { game: 'match', tone: 'primary', route: 'MatchGame' },
    { game: 'spell', tone: 'accent', route: 'SpellGame' },
  ],
  [
    { game: 'quiz', tone: 'info', route: 'QuizGame' },
    { game: 'collocation', tone: 'error', route: 'CollocationGame' },
  ],
] as const;

export function PracticeScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const cards = useCards();
  const isLocked = countMissingWords(cards) > 0;

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Practice')}>
        <Chip variant="accent" icon="bookmark" onPress={() => navigation.navigate('Saved')}>
          {t('saved.title')}
        </Chip>
      </TabHeader>
      <ScrollBody contentContainerStyle={styles.content}>
        <ReviewHero cards={cards} />
        <View>
          <SectionHeader title={t('practice.games')} />
          <View style={styles.games}>
            <StoryTile isLocked={isLocked} onPress={() => navigation.navigate('StoryGame')} />
            {GAME_ROWS.map((tiles, rowIndex) => (
              <View key={rowIndex} style={styles.gameRow}>
                {tiles.map(({ game, tone, route }) => (
                  <GameTile
                    key={game}
                    game={game}
                    tone={tone}
                    isLocked={isLocked}
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
              </View>
            ))}
          </View>
        </View>
      </ScrollBody>
    </Screen>
  );
}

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
            <View style={styles.gameRow}>
              <GameTile
                game="match"
                tone="primary"
                isLocked={isLocked}
                onPress={() => navigation.navigate('MatchGame')}
              />
              <GameTile
                game="spell"
                tone="accent"
                isLocked={isLocked}
                onPress={() => navigation.navigate('SpellGame')}
              />
            </View>
            <View style={styles.gameRow}>
              <GameTile
                game="quiz"
                tone="info"
                isLocked={isLocked}
                onPress={() => navigation.navigate('QuizGame')}
              />
              <GameTile
                game="collocation"
                tone="error"
                isLocked={isLocked}
                onPress={() => navigation.navigate('CollocationGame')}
              />
            </View>
          </View>
        </View>
      </ScrollBody>
    </Screen>
  );
}

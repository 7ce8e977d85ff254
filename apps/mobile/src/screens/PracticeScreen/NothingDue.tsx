import type { Card } from '@mynah/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Illustration } from '@/components/common';
import { useDueLabel } from '@/hooks/useDueLabel';
import { useStyles } from './styles';

function NextCardLabel({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  return t('practice.nothingDue.nextCard', { dueLabel: useDueLabel(card) });
}

export function NothingDue({ nextCard }: { nextCard: Card | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.hero}>
      <View style={styles.texts}>
        <AppText role="heading" variant="section">
          {t(nextCard ? 'practice.nothingDue.title' : 'review.nothingSaved.title')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {nextCard ? <NextCardLabel card={nextCard} /> : t('practice.nothingDue.noCards')}
        </AppText>
        <Button
          label={t('practice.nothingDue.findLesson')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
          style={styles.heroButton}
        />
      </View>
      <Illustration name={nextCard ? 'reviewRest' : 'emptyWords'} style={styles.heroPicture} />
    </View>
  );
}

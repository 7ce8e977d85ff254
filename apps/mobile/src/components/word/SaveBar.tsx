import type { WordCard } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WordDraft } from '@/domain/review/createCard';
import { useCardActions } from '@/hooks/useCardActions';
import { useWordCard } from '@/hooks/useCards';
import { useDueLabel } from '@/hooks/useDueLabel';
import { BUTTON_HEIGHT, createStylesHook, RADII } from '@/theme';
import { AppText, Button, Icon } from '../common';

function SavedStatus({ card }: { card: WordCard }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { deleteCard } = useCardActions();
  const dueLabel = useDueLabel(card);
  return (
    <View style={styles.status}>
      <Icon name="bookmark" size={22} color="accent" />
      <View accessible style={styles.texts}>
        <AppText variant="bodyStrong">{t('dictionary.save.saved')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {dueLabel}
        </AppText>
      </View>
      <Button
        label={t('dictionary.save.unsave')}
        variant="text"
        size="small"
        onPress={() => deleteCard(card)}
      />
    </View>
  );
}

interface SaveBarProps {
  draft: WordDraft;
  variant: 'primary' | 'tonal';
}

/** Saves `draft` as a card. Once it is saved, shows when it is due and offers to unsave it. */
export function SaveBar({ draft, variant }: SaveBarProps): ReactNode {
  const { t } = useTranslation();
  const { saveWord } = useCardActions();
  const card = useWordCard(draft.headword);
  if (card) return <SavedStatus card={card} />;
  return (
    <Button
      label={t(draft.headword.includes(' ') ? 'dictionary.save.phrase' : 'dictionary.save.word')}
      icon="bookmark-border"
      variant={variant}
      onPress={() => saveWord(draft)}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: BUTTON_HEIGHT,
    paddingLeft: 14,
    borderRadius: RADII.button,
    backgroundColor: colors.accentContainer,
  },
  texts: { flex: 1, paddingVertical: 5 },
}));

import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listStarterWords } from '@/domain/dictionary/selectStarterWords';
import { useProfile } from '@/hooks/useProfile';
import { useRuntime } from '@/hooks/useRuntime';
import { BottomBar, Button, ScrollBody, StateView } from '../common';
import { SuggestedWords } from '../word/SuggestedWords';

const SUGGESTION_COUNT = 6;

interface MoreWordsStateProps extends Pick<
  ComponentProps<typeof StateView>,
  'illustration' | 'title' | 'message'
> {
  onRetry?(): void;
}

/** Says why a game cannot start, and suggests words to save. It suggests no phrase: few have collocations. */
export function MoreWordsState({ onRetry, ...stateProps }: MoreWordsStateProps): ReactNode {
  const { t } = useTranslation();
  const { cardStore } = useRuntime();
  const { level } = useProfile();
  // Computed once, so that a row stays in place when its word is saved.
  const [headwords] = useState(() =>
    listStarterWords(level)
      .filter((headword) => !headword.includes(' ') && !cardStore.findWordCard(headword))
      .slice(0, SUGGESTION_COUNT),
  );
  return (
    <>
      <ScrollBody hasBottomInset={!onRetry} contentContainerStyle={styles.content}>
        <StateView isInline {...stateProps} />
        <SuggestedWords title={t('games.suggestedWords')} headwords={headwords} />
      </ScrollBody>
      {onRetry && (
        <BottomBar isRaised>
          <Button label={t('common.retry')} onPress={onRetry} />
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});

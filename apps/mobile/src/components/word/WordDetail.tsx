import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, View } from 'react-native';
import { selectSense } from '@/domain/dictionary/selectSense';
import type { WordDraft } from '@/domain/review/createCard';
import { createStylesHook, GUTTER, RADII } from '@/theme';
import { BottomBar, type ButtonProps, ErrorState, ScrollBody, StateView } from '../common';
import { EntryHeading } from './EntryHeading';
import { EntrySections } from './EntrySections';
import { EntrySkeleton } from './EntrySkeleton';
import { Headword } from './Headword';
import { SaveBar } from './SaveBar';
import { SenseBody } from './SenseBody';
import { useWordDetail } from './useWordDetail';

interface WordDetailProps extends WordDraft, Pick<ScrollViewProps, 'onScroll'> {
  /** Sets the first sense on a tinted card, for which a sheet has no room. */
  isFullScreen?: boolean;
  /** Offered when the dictionary has no entry for `headword`. */
  notFoundAction?: ButtonProps;
  /** Shown below the entry. */
  children?: ReactNode;
}

/** A dictionary entry that scrolls above a pinned Save button. It fills a sheet or a screen. */
export function WordDetail({
  isFullScreen = false,
  notFoundAction,
  onScroll,
  children,
  ...word
}: WordDetailProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: entry, error, refetch, draft, isSaveAvailable, saveSense } = useWordDetail(word);
  const { headword, source } = draft;
  const isLoading = entry === undefined && !error;
  const mainSense = entry && selectSense(entry, draft);

  return (
    <>
      <ScrollBody
        hasBottomInset={!isSaveAvailable}
        alwaysBounceVertical={isFullScreen}
        onScroll={onScroll}
        scrollEventThrottle={32}
        contentContainerStyle={isSaveAvailable && styles.bodyAboveBar}
      >
        <View style={[styles.mainSense, isFullScreen && [styles.card, isLoading && styles.loadingCard]]}>
          {mainSense ? (
            <>
              <EntryHeading entry={entry} sense={mainSense} audioVariant={isFullScreen ? 'card' : 'tonal'} />
              <SenseBody sense={mainSense} isMain />
            </>
          ) : (
            <Headword text={headword} />
          )}
          {isLoading && <EntrySkeleton />}
        </View>
        {mainSense && (
          <EntrySections entry={entry} mainSense={mainSense} source={source} onSaveSense={saveSense} />
        )}
        {entry && children}
        {!error && entry === null && (
          <StateView
            illustration="notFound"
            title={t('dictionary.entry.notFoundTitle')}
            message={t('dictionary.entry.notFoundMessage', { headword })}
            action={notFoundAction}
            isInline
          />
        )}
        {error && (
          <ErrorState
            error={error}
            onRetry={refetch}
            offlineMessage={t('dictionary.entry.needsConnection', { headword })}
            isInline
          />
        )}
      </ScrollBody>
      {isSaveAvailable && (
        <BottomBar isRaised>
          <SaveBar draft={draft} variant={error ? 'tonal' : 'primary'} />
        </BottomBar>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bodyAboveBar: { paddingBottom: 12 },
  mainSense: { gap: 10 },
  card: { padding: GUTTER, borderRadius: RADII.hero, backgroundColor: colors.primaryContainer },
  loadingCard: { backgroundColor: colors.surface },
}));

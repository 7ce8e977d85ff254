import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/common';
import { WordDetail } from '@/components/word/WordDetail';
import type { ScreenProps } from '@/navigation/routes';
import { NearbyWords } from './NearbyWords';

/** The scroll offset at which the headword has left the screen, and moves into the header. */
const TITLE_SCROLL_OFFSET = 60;

export function WordDetailScreen({ navigation, route }: ScreenProps<'WordDetail'>): ReactNode {
  const { t } = useTranslation();
  const { headword } = route.params;
  const [hasTitle, setHasTitle] = useState(false);
  const openDictionary = (): void => navigation.popTo('Tabs', { screen: 'Dictionary' });
  return (
    <Screen>
      <Header title={hasTitle ? headword : undefined} />
      <WordDetail
        key={headword}
        headword={headword}
        isFullScreen
        notFoundAction={{ label: t('dictionary.search.label'), onPress: openDictionary }}
        onScroll={({ nativeEvent }) => setHasTitle(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
      >
        <NearbyWords headword={headword} />
      </WordDetail>
    </Screen>
  );
}

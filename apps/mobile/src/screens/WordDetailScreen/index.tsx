import type { ReactNode } from 'react';
import { Header, Screen } from '@/components/common';
import { WordDetail } from '@/components/word/WordDetail';
import type { ScreenProps } from '@/navigation/routes';

export function WordDetailScreen({ route }: ScreenProps<'WordDetail'>): ReactNode {
  const { headword } = route.params;
  return (
    <Screen>
      <Header />
      <WordDetail key={headword} headword={headword} />
    </Screen>
  );
}

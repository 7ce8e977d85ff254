import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Header, Illustration, Screen, ScrollBody } from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';

const PAGE_ILLUSTRATIONS = { privacy: 'privacy', terms: 'story' } as const;

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { t } = useTranslation();
  // A deep link can carry any text as `page`.
  const page = route.params.page === 'terms' ? 'terms' : 'privacy';
  const sections = Object.values(t(`about.${page}.sections`, { returnObjects: true }));

  return (
    <Screen>
      <Header title={t(`about.${page}.title`)} />
      <ScrollBody hasBottomInset contentContainerStyle={styles.body}>
        <Illustration name={PAGE_ILLUSTRATIONS[page]} style={styles.illustration} />
        <AppText variant="section">{t(`about.${page}.summary`)}</AppText>
        {sections.map(({ title, body }) => (
          <View key={title} style={styles.section}>
            <AppText role="heading" variant="button">
              {title}
            </AppText>
            <AppText color="textSecondary">{body}</AppText>
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: 20 },
  illustration: { aspectRatio: 1.75 },
  section: { gap: 4 },
});

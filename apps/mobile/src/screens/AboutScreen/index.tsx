import Logo from '@assets/logo.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Header, ListGroup, ListRow, Screen, ScrollBody } from '@/components/common';
import { useRuntime } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { CreditList } from './CreditList';
import { useStyles } from './styles';

const LOGO_SIZE = 80;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { appVersion } = useRuntime().services.config;

  return (
    <Screen>
      <Header title={t('about.title')} />
      <ScrollBody hasBottomInset contentContainerStyle={styles.body}>
        <View style={styles.identity}>
          <View aria-hidden style={styles.logoTile}>
            <Logo width={LOGO_SIZE} height={LOGO_SIZE} />
          </View>
          <AppText variant="title">{t('about.appName')}</AppText>
          <AppText color="textSecondary" align="center">
            {t('about.tagline')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('about.version', { version: appVersion })}
          </AppText>
        </View>
        <ListGroup>
          <ListRow
            icon="privacy-tip"
            tone="info"
            title={t('about.privacy.title')}
            onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
          />
          <ListRow
            icon="description"
            title={t('about.terms.title')}
            onPress={() => navigation.navigate('Legal', { page: 'terms' })}
          />
        </ListGroup>
        <ListGroup title={t('about.making.title')}>
          <ListRow
            icon="edit-note"
            tone="accent"
            title={t('about.making.content.title')}
            subtitle={t('about.making.content.description')}
          />
          <ListRow
            icon="graphic-eq"
            tone="success"
            title={t('about.making.voice.title')}
            subtitle={t('about.making.voice.description')}
          />
        </ListGroup>
        <CreditList />
        <AppText variant="caption" color="textSecondary">
          {t('about.trademarks')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

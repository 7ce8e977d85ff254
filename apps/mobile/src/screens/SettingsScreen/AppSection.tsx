import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/common';
import { ENDONYMS } from '@/domain/languages';
import { ChoiceRow } from './ChoiceRow';
import { useSettings } from './useSettings';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function AppSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, preferences, setPreferences } = useSettings();

  return (
    <ListGroup title={t('settings.sections.app')}>
      {profile.nativeLang !== 'en' && (
        <ChoiceRow
          icon="language"
          title={t('settings.interfaceLanguage')}
          options={[
            { value: false, title: ENDONYMS[profile.nativeLang] },
            { value: true, title: ENDONYMS.en },
          ]}
          value={preferences.isInterfaceEnglish}
          onChange={(isInterfaceEnglish) => setPreferences({ isInterfaceEnglish })}
        />
      )}
      <ChoiceRow
        icon="dark-mode"
        tone="info"
        title={t('settings.appearance.title')}
        options={APPEARANCES.map((value) => ({ value, title: t(`settings.appearance.${value}`) }))}
        value={preferences.appearance}
        onChange={(appearance) => setPreferences({ appearance })}
      />
      <ListRow
        icon="download"
        tone="success"
        title={t('settings.downloads.title')}
        subtitle={t('settings.downloads.description')}
        onPress={() => navigation.navigate('Downloads')}
      />
    </ListGroup>
  );
}

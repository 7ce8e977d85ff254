import { LEVELS, NATIVE_LANGUAGES } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, SwitchRow } from '@/components/common';
import { ENDONYMS } from '@/domain/languages';
import { ChoiceRow } from './ChoiceRow';
import { ReminderRow } from './ReminderRow';
import { useSettings } from './useSettings';

export function LearningSection(): ReactNode {
  const { t } = useTranslation();
  const { profile, editProfile } = useSettings();

  // English names let a learner who tapped an unfamiliar language find the way back.
  const languageOptions = NATIVE_LANGUAGES.map((value) => {
    const englishName = t(`common.languages.${value}`, { lng: 'en' });
    return value === 'en'
      ? { value, title: englishName }
      : { value, title: ENDONYMS[value], subtitle: englishName };
  });
  const levelOptions = LEVELS.map((level) => ({
    value: level,
    title: t('settings.levelValue', { level, name: t(`common.levels.${level}.name`) }),
    subtitle: t(`common.levels.${level}.description`),
  }));

  return (
    <ListGroup title={t('settings.sections.learning')}>
      <ChoiceRow
        icon="translate"
        title={t('settings.nativeLanguage')}
        options={languageOptions}
        value={profile.nativeLang}
        onChange={(nativeLang) => editProfile({ nativeLang })}
      />
      <ChoiceRow
        icon="signal-cellular-alt"
        tone="info"
        title={t('settings.level')}
        options={levelOptions}
        value={profile.level}
        onChange={(level) => editProfile({ level })}
      />
      {profile.nativeLang !== 'en' && (
        <SwitchRow
          icon="spellcheck"
          tone="success"
          title={t('settings.englishOnly.title')}
          subtitle={t('settings.englishOnly.description')}
          value={profile.englishOnly}
          onChange={(englishOnly) => editProfile({ englishOnly })}
        />
      )}
      <ReminderRow />
    </ListGroup>
  );
}

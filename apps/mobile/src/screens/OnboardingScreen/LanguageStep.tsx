import { type NativeLanguage, TRANSLATION_LANGUAGES } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionCard } from '@/components/common';
import { ENDONYMS } from '@/domain/languages';
import { styles } from './styles';

interface LanguageStepProps {
  value: NativeLanguage;
  onChange(language: NativeLanguage): void;
}

export function LanguageStep({ value, onChange }: LanguageStepProps): ReactNode {
  // English names let a learner who tapped an unfamiliar language find the way back.
  const { t } = useTranslation(undefined, { lng: 'en' });
  return (
    <View role="radiogroup" style={styles.grid}>
      {TRANSLATION_LANGUAGES.map((language) => (
        <OptionCard
          key={language}
          title={ENDONYMS[language]}
          subtitle={t(`common.languages.${language}`)}
          isSelected={language === value}
          onPress={() => onChange(language)}
          style={styles.halfWidthOption}
        />
      ))}
      <OptionCard
        title={t('common.languages.en')}
        isSelected={value === 'en'}
        onPress={() => onChange('en')}
        style={styles.fullWidthOption}
      />
    </View>
  );
}

import type { TranslationLanguage } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListGroup, Panel, SwitchRow } from '@/components/common';
import { styles } from './styles';

/** Bundled, because onboarding must work before the first connection. */
const SAMPLE_ENTRY = {
  headword: 'habit',
  definition: 'Something you do often, almost without thinking.',
  translations: { vi: 'thói quen', es: 'hábito', pt: 'hábito', zh: '习惯', ja: '習慣', ko: '습관' },
};

interface TranslationStepProps {
  language: TranslationLanguage;
  isEnabled: boolean;
  onChange(isEnabled: boolean): void;
}

export function TranslationStep({ language, isEnabled, onChange }: TranslationStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Panel tone="primary" style={styles.sampleCard}>
        <AppText variant="prompt">{SAMPLE_ENTRY.headword}</AppText>
        {isEnabled && (
          <AppText variant="section" color="primary">
            {SAMPLE_ENTRY.translations[language]}
          </AppText>
        )}
        <AppText>{SAMPLE_ENTRY.definition}</AppText>
      </Panel>
      <ListGroup>
        <SwitchRow
          icon="translate"
          title={t('onboarding.translations.toggle')}
          subtitle={t(isEnabled ? 'onboarding.translations.on' : 'onboarding.translations.off')}
          value={isEnabled}
          onChange={onChange}
        />
      </ListGroup>
    </>
  );
}

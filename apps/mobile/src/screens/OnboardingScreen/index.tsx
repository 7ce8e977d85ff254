import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  BottomBar,
  Button,
  IconButton,
  Illustration,
  Screen,
  ScrollBody,
  StepBar,
} from '@/components/common';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { BUTTON_HEIGHT } from '@/theme';
import { LanguageStep } from './LanguageStep';
import { LevelStep } from './LevelStep';
import { styles } from './styles';
import { TranslationStep } from './TranslationStep';
import { useOnboarding } from './useOnboarding';

const STEP_ILLUSTRATIONS = { language: 'welcome', level: 'level', translations: 'translate' } as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { steps, step, answers, updateAnswers, goBack, goForward } = useOnboarding();
  const isShortWindow = useIsShortWindow();
  const stepIndex = steps.indexOf(step);
  const isLastStep = stepIndex === steps.length - 1;

  return (
    <Screen>
      <ScrollBody key={step} contentContainerStyle={styles.body}>
        {!isShortWindow && <Illustration name={STEP_ILLUSTRATIONS[step]} style={styles.illustration} />}
        <StepBar
          steps={steps.map((_, index) => index <= stepIndex)}
          label={t('common.position', { current: stepIndex + 1, total: steps.length })}
          style={styles.stepBar}
        />
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {t(`onboarding.${step}.title`)}
          </AppText>
          <AppText color="textSecondary">{t(`onboarding.${step}.subtitle`)}</AppText>
        </View>
        {step === 'language' && (
          <LanguageStep value={answers.nativeLang} onChange={(nativeLang) => updateAnswers({ nativeLang })} />
        )}
        {step === 'level' && (
          <LevelStep value={answers.level} onChange={(level) => updateAnswers({ level })} />
        )}
        {step === 'translations' && answers.nativeLang !== 'en' && (
          <TranslationStep
            language={answers.nativeLang}
            isEnabled={!answers.englishOnly}
            onChange={(isEnabled) => updateAnswers({ englishOnly: !isEnabled })}
          />
        )}
      </ScrollBody>
      <BottomBar style={styles.actions}>
        {stepIndex > 0 && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            variant="neutral"
            size={BUTTON_HEIGHT}
            onPress={goBack}
          />
        )}
        <Button
          label={t(isLastStep ? 'onboarding.start' : 'common.continue')}
          onPress={goForward}
          style={styles.forwardButton}
        />
      </BottomBar>
    </Screen>
  );
}

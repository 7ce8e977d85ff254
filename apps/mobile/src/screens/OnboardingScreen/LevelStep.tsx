import { type Level, LEVELS } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionCard } from '@/components/common';
import { styles } from './styles';

interface LevelStepProps {
  value: Level | null;
  onChange(level: Level | null): void;
}

export function LevelStep({ value, onChange }: LevelStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.grid}>
      {LEVELS.map((level) => (
        <OptionCard
          key={level}
          title={level}
          subtitle={t(`common.levels.${level}.name`)}
          isSelected={level === value}
          onPress={() => onChange(level)}
          style={styles.halfWidthOption}
        />
      ))}
      <OptionCard
        title={t('onboarding.level.notSure')}
        subtitle={t('onboarding.level.notSureDescription')}
        isSelected={value === null}
        onPress={() => onChange(null)}
        style={styles.fullWidthOption}
      />
    </View>
  );
}

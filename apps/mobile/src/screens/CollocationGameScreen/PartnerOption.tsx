import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Touchable } from '@/components/common';
import { type Cloze, joinCloze } from '@/domain/games/cloze';
import { useStyles } from './styles';

interface PartnerOptionProps {
  cloze: Cloze;
  isDisabled: boolean;
  onPress(): void;
}

function PartnerText({ text }: { text: string }): ReactNode {
  return text === '' ? null : <AppText variant="reading">{text.trim()}</AppText>;
}

export function PartnerOption({ cloze, isDisabled, onPress }: PartnerOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={joinCloze({ ...cloze, answer: t('games.blank') })}
      accessibilityLanguage="en"
      disabled={isDisabled}
      onPress={onPress}
      style={styles.option}
    >
      <PartnerText text={cloze.before} />
      <View style={styles.slot} />
      <PartnerText text={cloze.after} />
    </Touchable>
  );
}

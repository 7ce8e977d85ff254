import type { PracticeMode, Span } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Panel } from '../common';
import { UnderlinedAnswer } from './UnderlinedAnswer';

interface AnswerCardProps {
  mode: PracticeMode;
  input: string;
  errors?: readonly Span[];
  onErrorPress?(errorIndex: number): void;
  /** A control opposite the label. */
  accessory?: ReactNode;
}

/** The learner's answer, exactly as sent, with each mistake underlined. */
export function AnswerCard({
  mode,
  input,
  errors = [],
  onErrorPress,
  accessory,
}: AnswerCardProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`feedback.answerLabel.${mode}`);
  const hasUnderlines = errors.length > 0 && onErrorPress !== undefined;
  return (
    <Panel style={styles.card}>
      <View style={styles.header}>
        <AppText
          variant="label"
          color="textSecondary"
          aria-label={hasUnderlines ? `${label}: ${input}` : label}
        >
          {label}
        </AppText>
        {accessory}
      </View>
      {hasUnderlines ? (
        <UnderlinedAnswer input={input} errors={errors} onErrorPress={onErrorPress} />
      ) : (
        <AppText variant="reading" accessibilityLanguage="en" selectable>
          {input.trim()}
        </AppText>
      )}
      {hasUnderlines && mode === 'speak' && (
        <View style={styles.hint}>
          <Icon name="touch-app" size={18} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.hintText}>
            {t('feedback.tapHint')}
          </AppText>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: 36 },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 10 },
  hintText: { flex: 1 },
});

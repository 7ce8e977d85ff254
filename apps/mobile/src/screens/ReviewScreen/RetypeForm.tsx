import type { MistakeCard } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFieldScroll } from '@/components/answer/useFieldScroll';
import { AppText, Button, IconTile, Notice, ScrollBody, TextField } from '@/components/common';
import { SpanText } from '@/components/word/SpanText';
import { findMistakeSpans } from '@/domain/review/findMistakeSpans';
import { useStyles } from './styles';
import type { Retype } from './useRetype';

/** The front of a mistake card: the wrong sentence, and the field for its fix. */
export function RetypeForm({ card, retype }: { card: MistakeCard; retype: Retype }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scrollRef, onViewportLayout, onFieldLayout, setIsFocused } = useFieldScroll();
  const { ref, value, onChange } = retype.field;
  return (
    <ScrollBody
      ref={scrollRef}
      alwaysBounceVertical={false}
      onLayout={onViewportLayout}
      contentContainerStyle={[styles.mistakeContent, styles.retypeForm]}
    >
      {retype.isInconclusive ? (
        <Notice isAlert icon="lightbulb" message={t('review.mistake.inconclusive')} />
      ) : (
        <View style={styles.titleRow}>
          <IconTile icon="edit" tone="accent" />
          <AppText role="heading" variant="bodyStrong" style={styles.fill}>
            {t('review.mistake.title')}
          </AppText>
        </View>
      )}
      <SpanText
        text={card.wrong}
        spans={retype.isMistakeMarked ? [findMistakeSpans(card).wrongSpan] : []}
        emphasis="mistake"
        variant="studyTitle"
        accessibilityLanguage="en"
      />
      <View onLayout={onFieldLayout}>
        <TextField
          ref={ref}
          label={t('review.mistake.fieldLabel')}
          placeholder={t('review.mistake.placeholder')}
          isLabelHidden
          isPractice
          multiline
          // A missing capital letter can be the mistake.
          autoCapitalize="none"
          returnKeyType="done"
          submitBehavior="submit"
          readOnly={retype.result !== null}
          value={value}
          error={retype.fieldState.error?.message}
          onChangeText={onChange}
          onSubmitEditing={retype.submitRetype}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.retypeInput}
        />
      </View>
      {value === '' && (
        <Button
          label={t('review.mistake.copy')}
          icon="content-copy"
          variant="neutral"
          size="small"
          onPress={retype.copySentence}
          style={styles.copyButton}
        />
      )}
    </ScrollBody>
  );
}

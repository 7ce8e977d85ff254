import type { PracticeMode } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '@/theme';
import { BottomBar, Button, ScrollBody, Skeleton, SkeletonBlock } from '../common';
import { AnswerCard } from '../feedback/AnswerCard';
import { IllustratedMessage } from '../recording/IllustratedMessage';

interface CheckingStateProps {
  mode: PracticeMode;
  input: string;
  onCancel(): void;
}

export function CheckingState({ mode, input, onCancel }: CheckingStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollBody>
        <AnswerCard mode={mode} input={input} />
        <IllustratedMessage
          illustration="thinking"
          title={t('feedback.checking.title')}
          message={t('feedback.checking.message')}
        />
        <Skeleton style={{ marginTop: 8 }}>
          <SkeletonBlock width="40%" height={18} />
          <View style={{ flexDirection: 'row', gap: 8 }}>
            <SkeletonBlock width="32%" height={32} radius={RADII.pill} />
            <SkeletonBlock width="42%" height={32} radius={RADII.pill} />
          </View>
          <SkeletonBlock height={120} radius={RADII.card} />
        </Skeleton>
      </ScrollBody>
      <BottomBar>
        <Button label={t('common.cancel')} variant="neutral" onPress={onCancel} />
      </BottomBar>
    </>
  );
}

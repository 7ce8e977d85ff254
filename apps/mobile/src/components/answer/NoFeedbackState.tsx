import { StackActions, useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/RequestError';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useDevice';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { BottomBar, Button, type ButtonProps, ScrollBody, StateView } from '../common';
import { IllustratedMessage } from '../recording/IllustratedMessage';

interface NoFeedbackStateProps {
  lessonId: string;
  /** Why the request failed. Null when the API answered, but could not verify any feedback. */
  error: unknown;
  offer: ReactNode;
  onEdit(): void;
  onRetry(): void;
  onContinue(): void;
}

interface StateDescription extends Pick<
  ComponentProps<typeof StateView>,
  'illustration' | 'title' | 'message'
> {
  actions: [main: ButtonProps, secondary: ButtonProps];
}

export function NoFeedbackState({
  lessonId,
  error,
  offer,
  onEdit,
  onRetry,
  onContinue,
}: NoFeedbackStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isShortWindow = useIsShortWindow();
  // Kept from the time of the failure, so that reconnecting does not turn it into a server error.
  const [wasOnline] = useState(useIsOnline());

  const editAction = { label: t('feedback.editAnswer'), onPress: onEdit };
  const retryAction = { label: t('common.retry'), onPress: onRetry };
  const continueAction = { label: t('common.continue'), onPress: onContinue };
  const unlockAction = {
    label: t('feedback.failure.unlock'),
    onPress: () => navigation.dispatch(StackActions.replace('Paywall', { lessonId })),
  };

  function describeState(): StateDescription {
    if (error === null)
      return {
        illustration: 'thinking',
        title: t('feedback.unverified'),
        actions: [editAction, continueAction],
      };
    if (hasErrorCode(error, 'quota_exceeded')) {
      return {
        illustration: 'reviewRest',
        title: t('feedback.failure.quotaTitle'),
        message: t('feedback.failure.quotaMessage'),
        actions: [continueAction, editAction],
      };
    }
    if (hasErrorCode(error, 'access_required')) {
      return {
        illustration: 'locked',
        title: t('feedback.failure.lockedTitle'),
        message: t('feedback.failure.lockedMessage'),
        actions: [unlockAction, editAction],
      };
    }
    return {
      illustration: wasOnline ? 'error' : 'offline',
      title: t(wasOnline ? 'feedback.failure.title' : 'errors.offlineTitle'),
      message: wasOnline ? getErrorMessage(error) : t('feedback.failure.offlineMessage'),
      actions: [retryAction, editAction],
    };
  }

  const { actions, ...stateProps } = describeState();
  const [mainAction, secondaryAction] = actions;
  useAnnouncement(stateProps.title);
  return (
    <>
      {offer ? (
        <ScrollBody contentContainerStyle={{ justifyContent: 'center' }}>
          {isShortWindow ? <IllustratedMessage {...stateProps} /> : <StateView isInline {...stateProps} />}
          {offer}
        </ScrollBody>
      ) : (
        <StateView {...stateProps} />
      )}
      <BottomBar>
        <Button {...mainAction} />
        <Button {...secondaryAction} variant="text" />
      </BottomBar>
    </>
  );
}

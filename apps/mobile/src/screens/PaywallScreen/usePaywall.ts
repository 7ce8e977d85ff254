import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '@/hooks/useAccess';
import { type PurchaseControls, usePurchaseAction } from '@/hooks/usePurchaseAction';
import { useRuntime } from '@/hooks/useRuntime';
import { playHaptic } from '@/interaction/haptics';
import { showToast } from '@/interaction/toast';
import type { ScreenProps } from '@/navigation/routes';
import type { PurchaseResult } from '@/stores/entitlementStore';

type PaywallView = 'offer' | 'subscribed' | 'pending' | 'unconfirmed' | 'needsConnection';

interface Paywall extends PurchaseControls {
  view: PaywallView;
  /** The result of the last action; null while one is in progress. */
  result: PurchaseResult | null;
  /** Opens the lesson that the learner chose, if there is one, and otherwise goes back. */
  leavePaywall(): void;
}

export function usePaywall({ navigation, route }: ScreenProps<'Paywall'>): Paywall {
  const { t } = useTranslation();
  const { entitlementStore } = useRuntime();
  const lessonId = route.params?.lessonId;
  const access = useAccess()({ free: false });
  const [initialAccess] = useState(access);
  const [result, setResult] = useState<PurchaseResult | null>(null);
  const controls = usePurchaseAction(setResult);
  const isFocused = useIsFocused();

  function leavePaywall(): void {
    if (lessonId) navigation.popTo('LessonReader', { lessonId });
    else navigation.goBack();
  }

  // The stored entitlement may be out of date, and a subscriber must not be asked to buy.
  useEffect(() => void entitlementStore.refreshEntitlement(), [entitlementStore]);

  // Access that was granted from the start opens nothing by itself: the API may have just refused the lesson.
  const isUnlocked = access === 'granted' && (initialAccess !== 'granted' || result === 'unlocked');
  const openUnlockedLesson = useEffectEvent(() => {
    playHaptic();
    showToast(t('paywall.results.unlocked'));
    leavePaywall();
  });
  useEffect(() => {
    if (isUnlocked && isFocused && lessonId) openUnlockedLesson();
  }, [isUnlocked, isFocused, lessonId]);

  function selectView(): PaywallView {
    if (access === 'granted') return 'subscribed';
    if (access === 'needsConnection') return 'needsConnection';
    return result === 'pending' || result === 'unconfirmed' ? result : 'offer';
  }

  return { ...controls, view: selectView(), result: controls.activeAction ? null : result, leavePaywall };
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isSignedIn } from '@/domain/account/Account';
import { showToast } from '@/interaction/toast';
import { useRuntime } from './useRuntime';

/** Tells the learner when the API ends the session, because syncing stops with it. */
export function useRevocationNotice(): void {
  const { t } = useTranslation();
  const { accountStore } = useRuntime();
  const navigation = useNavigation();

  useEffect(
    () =>
      accountStore.subscribe((account, previousAccount) => {
        if (account?.status !== 'revoked' || !isSignedIn(previousAccount)) return;
        showToast(t('account.revoked.title'), {
          label: t('account.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        });
      }),
    [accountStore, navigation, t],
  );
}

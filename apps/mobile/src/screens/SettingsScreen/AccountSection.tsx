import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SyncRow } from '@/components/account/SyncRow';
import { ListGroup, ListRow } from '@/components/common';
import { isSignedIn } from '@/domain/account/Account';
import { useRuntime } from '@/hooks/useRuntime';
import { SignOutRow } from './SignOutRow';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useStore(useRuntime().accountStore);
  const openSignIn = (): void => navigation.navigate('SignIn');

  if (isSignedIn(account)) {
    return (
      <ListGroup title={t('account.title')}>
        <ListRow icon="person" title={t('account.signedIn.label')} subtitle={account.email} />
        <SyncRow />
        <SignOutRow />
      </ListGroup>
    );
  }
  return (
    <ListGroup title={t('account.title')}>
      {account?.status === 'revoked' ? (
        <ListRow
          icon="sync-problem"
          tone="accent"
          title={t('account.revoked.title')}
          subtitle={t('account.revoked.description')}
          onPress={openSignIn}
        />
      ) : (
        <ListRow
          icon="person"
          title={t('account.signIn')}
          subtitle={t('account.signInDescription')}
          onPress={openSignIn}
        />
      )}
    </ListGroup>
  );
}

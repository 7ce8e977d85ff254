import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncRow } from '@/components/account/SyncRow';
import { AppText, BottomBar, Button, ListGroup, ListRow, ScrollBody } from '@/components/common';
import { useCards } from '@/hooks/useCards';
import { StepIntro } from './StepIntro';

export function SignedInStep({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardCount = useCards().length;

  return (
    <>
      <ScrollBody>
        <StepIntro illustration="done" title={t('account.signedIn.title')}>
          <AppText color="textSecondary">{t('account.signedIn.message')}</AppText>
        </StepIntro>
        <ListGroup>
          <ListRow icon="person" title={t('account.signedIn.cards', { count: cardCount })} subtitle={email} />
          <SyncRow />
        </ListGroup>
      </ScrollBody>
      <BottomBar>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </BottomBar>
    </>
  );
}

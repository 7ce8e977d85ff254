import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/common';

// SCAFFOLD
export function SignInScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="SignIn" />
    </Screen>
  );
}

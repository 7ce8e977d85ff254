import type { ReactNode } from 'react';
import { Icon } from '../common';

/** Shows whether a lesson is in a playlist. */
export function MembershipIcon({ isMember }: { isMember: boolean }): ReactNode {
  if (isMember) return <Icon name="check-circle" color="primary" />;
  return <Icon name="add-circle-outline" color="textSecondary" />;
}

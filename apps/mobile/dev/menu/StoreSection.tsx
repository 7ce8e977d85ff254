import type { Entitlement } from '@mynah/shared';
import { subDays } from 'date-fns/subDays';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ListGroup } from '@/components/common';
import { devSettings } from '../devSettings';
import { PURCHASE_OUTCOMES } from '../devSettingsFormat';
import { ChoiceRow } from './ChoiceRow';
import type { SectionProps } from './SectionProps';

const STATUSES = ['none', 'trial', 'active', 'expired'] as const;

export function StoreSection({ services, onRelaunch }: SectionProps): ReactNode {
  const outcome = useStore(devSettings, (settings) => settings.purchaseOutcome);

  function setEntitlement(status: Entitlement['status']): void {
    const now = services.clock.getNow();
    const purchaseTokens = {
      none: 'fake:none:0',
      trial: `fake:trial:${now.getTime()}`,
      active: `fake:active:${now.getTime()}`,
      expired: `fake:trial:${subDays(now, 8).getTime()}`,
    };
    devSettings.setState({ purchaseToken: purchaseTokens[status], isTrialUsed: status !== 'none' });
    onRelaunch();
  }

  return (
    <ListGroup title="Fake store">
      <ChoiceRow title="Set the entitlement" options={STATUSES} onChange={setEntitlement} />
      <ChoiceRow
        title="Next purchase"
        options={PURCHASE_OUTCOMES}
        value={outcome}
        onChange={(purchaseOutcome) => devSettings.setState({ purchaseOutcome })}
      />
    </ListGroup>
  );
}

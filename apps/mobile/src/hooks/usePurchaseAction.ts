import { useRef, useState } from 'react';
import type { PurchaseAction, PurchaseResult } from '@/stores/entitlementStore';
import { useRuntime } from './useRuntime';

export interface PurchaseControls {
  /** The action in progress, if any. */
  activeAction: PurchaseAction | null;
  startAction(action: PurchaseAction): void;
}

/** Runs one purchase or restore at a time. */
export function usePurchaseAction(onResult: (result: PurchaseResult) => void): PurchaseControls {
  const { entitlementStore } = useRuntime();
  const [activeAction, setActiveAction] = useState<PurchaseAction | null>(null);
  // A second tap can arrive before `activeAction` has disabled the buttons.
  const isRunningRef = useRef(false);

  async function startAction(action: PurchaseAction): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setActiveAction(action);
    const result = await entitlementStore.runPurchaseAction(action);
    isRunningRef.current = false;
    setActiveAction(null);
    onResult(result);
  }

  return { activeAction, startAction };
}

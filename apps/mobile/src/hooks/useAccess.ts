import { useStore } from 'zustand';
import { type Access, decideAccess } from '@/domain/access/decideAccess';
import { useNow } from './useDevice';
import { useRuntime } from './useRuntime';

/** Returns a function that decides access to a lesson. Re-renders when the entitlement or the minute changes. */
export function useAccess(): (lesson: { free: boolean }) => Access {
  const check = useStore(useRuntime().entitlementStore);
  const now = useNow();
  return (lesson) => decideAccess(lesson, check, now);
}

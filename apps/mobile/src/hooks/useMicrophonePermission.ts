import { useQuery } from '@tanstack/react-query';
import type { MicrophonePermission } from '@/services/Microphone';
import { useRunAction } from './useRunAction';
import { useRuntime } from './useRuntime';

export interface PermissionControls {
  /** `granted` until it has been read, so that the usual case shows no explanation for a frame. */
  permission: MicrophonePermission;
  refreshPermission(): Promise<MicrophonePermission | undefined>;
  /** Shows the system's dialog. */
  requestPermission(): void;
  openSettings(): void;
}

export function useMicrophonePermission(): PermissionControls {
  const { microphone, systemLinks } = useRuntime().services;
  const runAction = useRunAction();
  // A stale query is read again when the app returns to the foreground, as it does from the system settings.
  const { data, isError, refetch } = useQuery({
    queryKey: ['microphonePermission'],
    queryFn: () => microphone.getPermission(),
    staleTime: 0,
  });

  return {
    permission: isError ? 'undetermined' : (data ?? 'granted'),
    refreshPermission: async () => (await refetch()).data,
    requestPermission: () => runAction(() => microphone.requestPermission().then(() => refetch())),
    openSettings: () => runAction(() => systemLinks.openSettings()),
  };
}

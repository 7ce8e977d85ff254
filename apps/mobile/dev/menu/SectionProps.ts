import type { AppServices } from '@/services/AppServices';

export interface SectionProps {
  services: AppServices;
  /** Starts the app again from storage. */
  onRelaunch(): void;
}

import { millisecondsInDay } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ListGroup, SwitchRow } from '@/components/common';
import { API_FAULTS, type ApiSettings, apiSettings, syncApiSettings } from '../apiSettings';
import { ChoiceRow } from './ChoiceRow';
import type { SectionProps } from './SectionProps';

const CLOCK_OFFSET_DAYS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 21, 30, 60];

export function ApiSection({ services, onRelaunch }: SectionProps): ReactNode {
  const settings = useStore(apiSettings);
  const changeSettings = (changes: Partial<ApiSettings>): Promise<void> =>
    syncApiSettings(services.config.apiUrl, changes);

  return (
    <ListGroup title={`API at ${services.config.apiUrl}`}>
      <ChoiceRow
        title="Days ahead, for the app and the API"
        options={CLOCK_OFFSET_DAYS}
        value={settings.clockOffsetMs / millisecondsInDay}
        onChange={(dayCount) =>
          void changeSettings({ clockOffsetMs: dayCount * millisecondsInDay }).then(onRelaunch)
        }
      />
      <ChoiceRow
        title="Fault"
        options={API_FAULTS}
        value={settings.fault}
        onChange={(fault) => void changeSettings({ fault })}
      />
      <SwitchRow
        title="Unsure verifier"
        value={settings.isVerifierUnsure}
        onChange={(isVerifierUnsure) => void changeSettings({ isVerifierUnsure })}
      />
      <SwitchRow
        title="Sample transcript"
        subtitle="When off, transcription fails and the app offers typing"
        value={settings.isSampleTranscriptEnabled}
        onChange={(isSampleTranscriptEnabled) => void changeSettings({ isSampleTranscriptEnabled })}
      />
    </ListGroup>
  );
}

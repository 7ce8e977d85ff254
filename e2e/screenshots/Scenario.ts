import type { LearnerState } from '../harness/learnerState';
import type { AppSession } from '../harness/openApp';

/** A sequence of user actions and screenshots. Each file in `scenarios/` exports a list of them as `SCENARIOS`. */
export interface Scenario {
  name: string;
  state?: LearnerState;
  run(app: AppSession, captureScreen: (screenName: string) => Promise<void>): Promise<void>;
}

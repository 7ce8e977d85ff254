import type { AxiosInstance } from 'axios';
import type { AudioPlayer } from './AudioPlayer';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { CrashReporter } from './CrashReporter';
import type { FileExchange } from './FileExchange';
import type { FileStore } from './FileStore';
import type { KeyValueStore } from './KeyValueStore';
import type { Microphone } from './Microphone';
import type { Purchases } from './Purchases';
import type { Reminders } from './Reminders';
import type { SystemLinks } from './SystemLinks';
import type { SystemTheme } from './SystemTheme';
import type { TimePicker } from './TimePicker';
import type { TokenStore } from './TokenStore';

interface AppConfig {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

/** Everything outside the app's own code. An entry point builds it and hands it to `<App>`. */
export interface AppServices {
  config: AppConfig;
  httpClient: AxiosInstance;
  clock: Clock;
  createUuid: () => string;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  fileStore: FileStore;
  fileExchange: FileExchange;
  audioPlayer: AudioPlayer;
  microphone: Microphone;
  purchases: Purchases;
  reminders: Reminders;
  systemLinks: SystemLinks;
  systemTheme: SystemTheme;
  TimePicker: TimePicker;
}

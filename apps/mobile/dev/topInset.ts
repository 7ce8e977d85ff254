import { initialWindowMetrics } from 'react-native-safe-area-context';

/** The dev overlays are outside the app's `SafeAreaProvider`. */
export const TOP_INSET = initialWindowMetrics?.insets.top ?? 0;

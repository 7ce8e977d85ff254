import Bugsnag from '@bugsnag/expo';
import type { CrashReporter } from '@/services/CrashReporter';

/** Starts Bugsnag. Without `apiKey`, errors are not reported. */
export function startBugsnag(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { reportError: () => undefined };
  // Request and log breadcrumbs would carry dictionary queries and learner text.
  Bugsnag.start({ apiKey, enabledBreadcrumbTypes: ['state', 'error'], logger: null });
  return { reportError: (error) => Bugsnag.notify(error instanceof Error ? error : String(error)) };
}

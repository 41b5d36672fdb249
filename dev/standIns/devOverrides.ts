import type { AppServices } from '@/services/appServices';
import { createHttpTemplateExtractor } from '@/services/httpTemplateExtractor';

import { unlockedEntitlement } from './unlockedEntitlement';

/** What the dev entry replaces on every target. `metroUrl` proxies the dev backend. */
export function createDevOverrides(metroUrl: string) {
  return {
    modelProviderName: 'Stand-in model',
    templateExtractor: createHttpTemplateExtractor(metroUrl),
    entitlement: unlockedEntitlement,
  } satisfies Partial<AppServices>;
}

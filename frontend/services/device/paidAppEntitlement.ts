import type { Entitlement } from '../entitlement';

/** The App Store charges before the download, so every installed copy is paid for. */
export const paidAppEntitlement: Entitlement = {
  isUnlocked: async () => true,
  purchase: async () => true,
  restore: async () => true,
};

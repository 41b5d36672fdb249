import type { Entitlement } from '@/services/entitlement';

const reportUnlocked = async () => true;

export const unlockedEntitlement: Entitlement = {
  isUnlocked: reportUnlocked,
  purchase: reportUnlocked,
  restore: reportUnlocked,
};

/** Each method reports whether the app is unlocked afterwards. */
export interface Entitlement {
  isUnlocked(): Promise<boolean>;
  purchase(): Promise<boolean>;
  restore(): Promise<boolean>;
}

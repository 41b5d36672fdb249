export const FAILURE_MODES = {
  fullDisk: 'Storage writes fail',
  cloudSignedOut: 'iCloud is signed out',
  cloudFull: 'iCloud has no space',
  cameraDenied: 'Camera access is denied',
  extractionFails: 'Template extraction fails',
};
export type FailureMode = keyof typeof FAILURE_MODES;

/** The modes that are on. `?failures=a,b` presets them, and the panel switches them. */
export type ActiveFailures = Set<string>;

/** Models AsyncStorage on iOS: a manifest in memory and on disk, and a file for each large value. */
import type { KeyValueStorage } from '@/services/keyValueStorage';

export const INLINE_VALUE_LIMIT = 1024;

/** Null marks a value that is stored in a file. */
type Manifest = Map<string, string | null>;

export interface Disk {
  manifest: Manifest;
  files: Map<string, string>;
}

/**
 * - `reject`: one call fails. Its change stays in memory, and the next manifest write persists it.
 * - `diskFull`: like `reject`, for this call and each later write.
 * - `killBefore`, `killDuring`, `killAfter`: the process ends before the call, between its file
 *   operation and its manifest write, or after both. Later calls have no effect.
 */
export const FAULTS = ['reject', 'diskFull', 'killBefore', 'killDuring', 'killAfter'] as const;
export type Fault = (typeof FAULTS)[number];

export interface FaultyStorage extends KeyValueStorage {
  /** Each call so far, such as `setItem index`. */
  calls: string[];
  /** `callIndex` counts from the next call. */
  scheduleFault(fault: Fault, callIndex?: number): void;
  /** Frees the disk. A killed process stays killed. */
  clearFault(): void;
}

export function createDisk(): Disk {
  return { manifest: new Map(), files: new Map() };
}

/** Each instance is one process: it shares only `disk` with earlier instances. */
export function createFaultyStorage(disk: Disk): FaultyStorage {
  const manifest: Manifest = new Map(disk.manifest);
  const calls: string[] = [];
  let scheduled: { fault: Fault; callIndex: number } | undefined;
  let isKilled = false;

  function beginCall(call: string): Fault | undefined {
    const callIndex = calls.push(call) - 1;
    const isDue =
      scheduled &&
      (scheduled.fault === 'diskFull'
        ? callIndex >= scheduled.callIndex
        : callIndex === scheduled.callIndex);
    const fault = isDue ? scheduled?.fault : undefined;
    const isSkipped = isKilled || fault === 'killBefore';
    if (fault?.startsWith('kill')) isKilled = true;
    if (isSkipped) throw new Error(`The process was killed before ${call}`);
    return fault;
  }

  function beginRead(call: string): void {
    const fault = beginCall(call);
    if (fault && fault !== 'diskFull') throw new Error(`Injected fault ${fault} in ${call}`);
  }

  function writeManifest(fault: Fault | undefined): void {
    if (!fault || fault === 'killAfter') disk.manifest = new Map(manifest);
    if (fault) throw new Error(`Injected fault ${fault} in the manifest write`);
  }

  return {
    calls,
    scheduleFault(fault, callIndex = 0) {
      scheduled = { fault, callIndex: calls.length + callIndex };
    },
    clearFault() {
      scheduled = undefined;
    },
    async getItem(key) {
      beginRead(`getItem ${key}`);
      return (manifest.has(key) ? (manifest.get(key) ?? disk.files.get(key)) : null) ?? null;
    },
    async getAllKeys() {
      beginRead('getAllKeys');
      return [...manifest.keys()];
    },
    async setItem(key, value) {
      const fault = beginCall(`setItem ${key}`);
      const isInline = value.length <= INLINE_VALUE_LIMIT;
      manifest.set(key, isInline ? value : null);
      if (isInline) disk.files.delete(key);
      else if (fault !== 'diskFull') disk.files.set(key, value);
      writeManifest(fault);
    },
    async multiRemove(keys) {
      const fault = beginCall(`multiRemove ${keys.join(',')}`);
      for (const key of keys) {
        manifest.delete(key);
        disk.files.delete(key);
      }
      writeManifest(fault);
    },
  };
}

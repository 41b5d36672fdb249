/** The native module of react-native-cloud-storage, as ios/CloudStorageCloudKit.swift behaves. */

interface ContainerState {
  isSignedIn: boolean;
  isDriveEnabled: boolean;
  isDiskFull: boolean;
  /** The Documents directory. It is undefined until it is created. */
  files: Map<string, string> | undefined;
}

export const container = {} as ContainerState;

export function resetContainer(): void {
  const state: ContainerState = {
    isSignedIn: true,
    isDriveEnabled: true,
    isDiskFull: false,
    files: new Map(),
  };
  Object.assign(container, state);
}

function throwError(code: string): never {
  throw Object.assign(new Error(code), { code });
}

function getFiles(scope: string): ContainerState['files'] {
  if (scope !== 'documents') throwError('ERR_INVALID_SCOPE');
  if (!container.isDriveEnabled) throwError('ERR_DIRECTORY_NOT_FOUND');
  return container.files;
}

export const cloudKitModule = {
  isCloudAvailable: async () => container.isSignedIn,
  async fileExists(path: string, scope: string) {
    const files = getFiles(scope);
    return files !== undefined && (path === '/' || files.has(path));
  },
  async createDirectory(_path: string, scope: string) {
    container.files = getFiles(scope) ?? new Map();
  },
  async createFile(path: string, text: string, scope: string) {
    const files = getFiles(scope);
    if (!files || container.isDiskFull) throwError('ERR_WRITE_ERROR');
    files.set(path, text);
  },
  listFiles: async (_path: string, scope: string) => [
    ...(getFiles(scope) ?? throwError('ERR_READ_ERROR')).keys(),
  ],
  readFile: async (path: string, scope: string) =>
    getFiles(scope)?.get(path) ?? throwError('ERR_FILE_NOT_FOUND'),
  triggerSync: jest.fn(async (path: string, scope: string) => {
    if (!getFiles(scope)?.has(`.${path}.icloud`)) throwError('ERR_FILE_NOT_DOWNLOADABLE');
  }),
  async deleteFile(path: string, scope: string) {
    if (!getFiles(scope)?.delete(path)) throwError('ERR_DELETE_ERROR');
  },
};

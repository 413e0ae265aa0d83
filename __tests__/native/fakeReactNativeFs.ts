/** An in-memory react-native-fs that has the stricter behaviour of the two platforms. */

export const DocumentDirectoryPath = '/app data/documents';
export const CachesDirectoryPath = '/cache';

/** File contents by absolute path. */
export const files = new Map<string, string>();
const directories = new Set<string>();

export const exists = jest.fn();
export const mkdir = jest.fn();
export const unlink = jest.fn();
export const stat = jest.fn();
export const read = jest.fn();
export const writeFile = jest.fn();
export const copyFile = jest.fn();
export const moveFile = jest.fn();
export const getFSInfo = jest.fn();
export const downloadFile = jest.fn();
export const stopDownload = jest.fn();

function listTree(rootPath: string): string[] {
  return [...files.keys()].filter(path => path === rootPath || path.startsWith(`${rootPath}/`));
}

function getContent(path: string): string {
  const content = files.get(path);
  if (content === undefined) {
    throw new Error(`path ${path} does not exist`);
  }
  return content;
}

async function createFile(path: string, content: string): Promise<void> {
  if (files.has(path) || !directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`path ${path} exists or has no parent directory`);
  }
  files.set(path, content);
}

export function setFreeSpace(byteCount: number): void {
  getFSInfo.mockResolvedValue({freeSpace: byteCount});
}

export function resetFileSystem(): void {
  files.clear();
  directories.clear();
  directories.add(CachesDirectoryPath);
  setFreeSpace(8_000_000_000);
  exists.mockImplementation(async (path: string) => listTree(path).length > 0);
  mkdir.mockImplementation(async (path: string) => directories.add(path));
  unlink.mockImplementation(async (rootPath: string) => {
    if (listTree(rootPath).length === 0) {
      throw new Error('File does not exist');
    }
    listTree(rootPath).forEach(path => files.delete(path));
  });
  stat.mockImplementation(async (path: string) => ({size: getContent(path).length}));
  read.mockImplementation(async (path: string, length: number) => {
    if (getContent(path) === '') {
      throw new Error(`cannot read the empty file at path ${path}`);
    }
    return btoa(getContent(path).slice(0, length));
  });
  writeFile.mockImplementation(createFile);
  copyFile.mockImplementation(async (sourcePath: string, path: string) =>
    createFile(path, getContent(sourcePath)),
  );
  moveFile.mockImplementation(async (sourcePath: string, path: string) => {
    await createFile(path, getContent(sourcePath));
    files.delete(sourcePath);
  });
  stopDownload.mockClear();
}

const getPrefix = (directoryPath: string): string => (directoryPath === '' ? '' : `${directoryPath}/`);

export function listDescendantPaths(filePaths: Iterable<string>, directoryPath: string): string[] {
  return [...filePaths].filter((filePath) => filePath.startsWith(getPrefix(directoryPath)));
}

export function listChildNames(filePaths: Iterable<string>, directoryPath: string): string[] {
  const names = listDescendantPaths(filePaths, directoryPath).map((filePath) =>
    filePath.slice(getPrefix(directoryPath).length).replace(/\/.*/, ''),
  );
  return [...new Set(names)];
}

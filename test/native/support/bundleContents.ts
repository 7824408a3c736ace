import { readJson } from './repository';

const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;
const WORKSPACE_FILE_PATTERN = /(?:^|\/)((?:core|ui|mobile|desktop|sidecar|dev|test|bench)\/.+)/;

/** Reads from a bundle's source map the packages and the repository files that it holds. */
export async function readBundleContents(sourceMapPath) {
  const { sources } = await readJson(sourceMapPath);
  const packageNames = new Set<string>();
  const workspaceFiles: string[] = [];
  for (const source of sources) {
    const packageName = PACKAGE_NAME_PATTERN.exec(source)?.[1];
    const workspaceFile = WORKSPACE_FILE_PATTERN.exec(source)?.[1];
    if (packageName) packageNames.add(packageName);
    else if (workspaceFile) workspaceFiles.push(workspaceFile);
  }
  const workspaces = [...new Set(workspaceFiles.map((file) => file.split('/')[0]))].sort();
  return { packageNames: [...packageNames], workspaceFiles, workspaces };
}

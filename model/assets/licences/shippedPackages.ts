import path from 'node:path';

export interface LockfileEntry {
  readonly version?: string;
  readonly license?: string;
  /** True for a symbolic link to a workspace, whose directory is `resolved`. */
  readonly link?: boolean;
  readonly resolved?: string;
  readonly dependencies?: Readonly<Record<string, string>>;
}

/** The `packages` of package-lock.json, keyed by directory. */
export type LockfilePackages = Readonly<Record<string, LockfileEntry>>;

export interface ShippedPackage {
  readonly name: string;
  readonly version: string;
  readonly licence: string;
  readonly directory: string;
}

/**
 * Dependencies of the app's libraries that are not in a release build for a phone. Any other package is listed,
 * so an unknown one gets a notice it may not need instead of lacking one.
 */
const UNSHIPPED_PACKAGE_PATTERNS = [
  // Build tools, config plugins and type declarations
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|json-file|local-build-cache-provider)$/,
  /^@expo\/(expo-modules-macros-plugin|metro|metro-config|plist|prebuild-config|schema-utils)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@babel\/(?!runtime$)|@jest\/|@types\/|babel-|metro-(?!runtime$))/,
  /^(expo-modules-autolinking|hermes-compiler|loose-envify|type-fest)$/,
  /^(chalk|commander|find-up|picocolors|plist|tinyglobby|xml2js|yargs)$/,
  // Development builds
  /^(expo-dev-client|react-devtools-core|react-refresh|ws)$/,
  // Code for Node or browsers
  /^(follow-redirects|fontfaceobserver|form-data|html2canvas|https-proxy-agent|pngjs)$/,
];

/** Returns the third-party packages that the workspace in `workspaceDirectory` depends on at run time. */
export function listShippedPackages(
  packages: LockfilePackages,
  workspaceDirectory: string,
): ShippedPackage[] {
  const visitedDirectories = new Set<string>();
  const packagesById = new Map<string, ShippedPackage>();

  function visitDependencies(parentDirectory: string): void {
    for (const name of Object.keys(packages[parentDirectory].dependencies ?? {})) {
      if (UNSHIPPED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name))) continue;
      const directory = resolvePackageDirectory(packages, parentDirectory, name);
      if (visitedDirectories.has(directory)) continue;
      visitedDirectories.add(directory);

      const { version, license, link, resolved } = packages[directory];
      if (link && resolved) {
        visitDependencies(resolved);
        continue;
      }
      if (!version || !license)
        throw new Error(`package-lock.json has no version or license for ${directory}`);
      packagesById.set(`${name}@${version}`, { name, version, licence: license, directory });
      visitDependencies(directory);
    }
  }

  visitDependencies(workspaceDirectory);
  return [...packagesById.values()];
}

/** Follows Node's lookup: the nearest `node_modules` at or above `parentDirectory` that holds `name`. */
function resolvePackageDirectory(packages: LockfilePackages, parentDirectory: string, name: string): string {
  const directory = path.posix.join(parentDirectory, 'node_modules', name);
  if (directory in packages) return directory;
  if (parentDirectory === '.') throw new Error(`package-lock.json has no entry for "${name}"`);
  return resolvePackageDirectory(packages, path.posix.dirname(parentDirectory), name);
}

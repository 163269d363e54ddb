import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const APPLICATION_ID_FILES = ['android/app/build.gradle', 'ios/Songbough.xcodeproj/project.pbxproj'];

/** Whether a native project under `projectDirectory` was generated with `applicationId`. */
export function hasNativeProject(projectDirectory: string, applicationId: string): boolean {
  return APPLICATION_ID_FILES.map((file) => path.join(projectDirectory, file))
    .filter((filePath) => existsSync(filePath))
    .some((filePath) =>
      readFileSync(filePath, 'utf8')
        .split(/[\s'";]/)
        .includes(applicationId),
    );
}

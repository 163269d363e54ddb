import { z } from 'zod';

export const LINK_SCHEME = 'songbough';

/** The server that `npm run dev` starts, as seen from a simulator or through `adb reverse`. */
const DEVELOPMENT_API_URL = 'http://localhost:3000';

export interface BuildConfig {
  readonly apiUrl: string;
  /** Content of the QR code on exported images. */
  readonly qrUrl: string;
  /** An e-mail address or an HTTPS URL. Absent from a development build that configures none. */
  readonly feedbackContact?: string;
  readonly version: string;
}

const httpsUrl = z.url({ protocol: /^https$/, error: 'must be an HTTPS URL' });
const contact = z.union([z.email(), httpsUrl], { error: 'must be an e-mail address or an HTTPS URL' });

const developmentEnvironment = z.object({
  APP_VARIANT: z.literal('development', { error: 'must be "development" or "release"' }).optional(),
  API_URL: z
    .url({ protocol: /^https?$/, error: 'must be an HTTP or HTTPS URL' })
    .default(DEVELOPMENT_API_URL),
  QR_URL: httpsUrl.default(`${LINK_SCHEME}://`),
  FEEDBACK_CONTACT: contact.optional(),
});

const releaseEnvironment = developmentEnvironment.extend({
  APP_VARIANT: z.literal('release'),
  API_URL: httpsUrl,
  FEEDBACK_CONTACT: contact,
});

type Environment = Readonly<Record<string, string | undefined>>;

export function isReleaseBuild(environment: Environment): boolean {
  return environment.APP_VARIANT === 'release';
}

/** Returns an integer that increases with `version`, as the stores require of each upload. */
export function getBuildNumber(version: string): number {
  if (!/^\d{1,3}(\.\d{1,3}){2}$/.test(version)) {
    throw new Error(`version must be major.minor.patch with each part under 1000; it is "${version}"`);
  }
  const [major, minor, patch] = version.split('.').map(Number);
  return major * 1_000_000 + minor * 1000 + patch;
}

/** Throws an error that names each missing or invalid variable of `environment`. */
export function parseBuildConfig(environment: Environment, version: string): BuildConfig {
  const schema = isReleaseBuild(environment) ? releaseEnvironment : developmentEnvironment;
  const result = schema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `- ${name} ${message}; it is ${JSON.stringify(environment[name]) ?? 'not set'}`;
    });
    throw new Error(
      [
        `Invalid build configuration for APP_VARIANT=${environment.APP_VARIANT ?? 'development'}:`,
        ...problems,
      ].join('\n'),
    );
  }
  const { API_URL, QR_URL, FEEDBACK_CONTACT } = result.data;
  return { apiUrl: API_URL, qrUrl: QR_URL, feedbackContact: FEEDBACK_CONTACT, version };
}

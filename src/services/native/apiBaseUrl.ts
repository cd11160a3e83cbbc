import {TurboModuleRegistry, type TurboModule} from 'react-native';

const DEVELOPMENT_API_PORT = 8000;
const HTTP_HOST_PATTERN = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/;

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

/** Returns Metro's URL in a debug build, and a file location otherwise. */
export function getBundleUrl(): string {
  const sourceCode =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return sourceCode.getConstants().scriptURL;
}

/**
 * Returns `configuredUrl` or, when it is empty, the development API on the
 * host that served the bundle: the device is known to reach that host.
 */
export function resolveApiBaseUrl(
  configuredUrl: string,
  bundleUrl: string,
): string {
  if (configuredUrl !== '') {
    return configuredUrl.replace(/\/+$/, '');
  }
  const metroHost = HTTP_HOST_PATTERN.exec(bundleUrl)?.[1];
  if (metroHost === undefined) {
    throw new Error(
      'SETLIGHT_API_URL must be set when the bundle is not served by Metro.',
    );
  }
  return `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
}

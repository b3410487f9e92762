import type { CloudErrorCode } from '../../../platform/CloudStore';
import { CloudError } from '../CloudError';
import type { CloudKitError } from './CloudKitClient';

const CLOUD_ERROR_CODES: Partial<Record<CloudKitError['code'], CloudErrorCode>> = {
  changeTokenExpired: 'tokenExpired',
  notAuthenticated: 'signedOut',
  quotaExceeded: 'quotaExceeded',
  userDeletedZone: 'zoneErased',
  zoneNotFound: 'zoneMissing',
};

export function toCloudError({ code, message, retryAfterSeconds }: CloudKitError): CloudError {
  const retryAfterMs = retryAfterSeconds === undefined ? null : retryAfterSeconds * 1000;
  return new CloudError(CLOUD_ERROR_CODES[code] ?? 'unavailable', message, retryAfterMs);
}

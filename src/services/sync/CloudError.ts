import type { CloudErrorCode, CloudFailure } from '../../platform/CloudStore';

/** The rejection of a `CloudStore` call. */
export class CloudError extends Error implements CloudFailure {
  override readonly name = 'CloudError';

  constructor(
    readonly code: CloudErrorCode,
    message: string,
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
  }
}

export function hasCloudErrorCode(error: unknown, code: CloudErrorCode): error is CloudError {
  return error instanceof CloudError && error.code === code;
}

import type { CloudStore } from '../../platform/CloudStore';
import { CloudError } from './CloudError';

function rejectAsSignedOut(): Promise<never> {
  return Promise.reject(new CloudError('signedOut', 'This system has no personal cloud.'));
}

/** The `CloudStore` of Android and Linux. */
export const signedOutCloudStore: CloudStore = {
  isSignedIn: () => Promise.resolve(false),
  getAccountId: rejectAsSignedOut,
  ensureZone: rejectAsSignedOut,
  push: rejectAsSignedOut,
  pullChanges: rejectAsSignedOut,
  purge: rejectAsSignedOut,
  onChange: () => () => undefined,
};

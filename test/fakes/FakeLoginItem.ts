import type { LoginItem } from '../../src/platform/LoginItem';

export class FakeLoginItem implements LoginItem {
  isRegistered = false;
  isFailing = false;

  isEnabled(): Promise<boolean> {
    return Promise.resolve(this.isRegistered);
  }

  setEnabled(isEnabled: boolean): Promise<void> {
    if (this.isFailing) return Promise.reject(new Error('FakeLoginItem: isFailing is set.'));
    this.isRegistered = isEnabled;
    return Promise.resolve();
  }
}

import type { Haptics } from '../../src/platform/Haptics';

export class FakeHaptics implements Haptics {
  tickCount = 0;

  playTick() {
    this.tickCount += 1;
  }
}

import type { PermissionState } from '@/services/device/permissions';
import type { Permission } from '@/services/device/photoServices';

export class FakePermission implements Permission {
  state: PermissionState = 'granted';
  /** What the resident chooses in the phone's prompt. */
  promptAnswer: PermissionState = 'granted';

  async getState() {
    return this.state;
  }

  async request() {
    if (this.state === 'undetermined' || this.state === 'denied') this.state = this.promptAnswer;
    return this.state;
  }
}

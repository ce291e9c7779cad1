import type { DeviceServices } from '@/services/device/deviceServices';
import type { Permission } from '@/services/device/photoServices';

type PhotoServices = Pick<DeviceServices, 'cameraPermission' | 'photoLibrary'>;

/** A browser never blocks the camera for good and never refuses its file chooser. Set `refusal` to preview both. */
export class FakePhotoAccess {
  refusal?: 'denied' | 'blocked';

  private wrapPermission(permission: Permission): Permission {
    return {
      getState: async () => this.refusal ?? permission.getState(),
      request: async () => this.refusal ?? permission.request(),
    };
  }

  wrapServices({ cameraPermission, photoLibrary }: PhotoServices): PhotoServices {
    return {
      cameraPermission: this.wrapPermission(cameraPermission),
      photoLibrary: {
        ...photoLibrary,
        permission: this.wrapPermission(photoLibrary.permission),
        pickPhotos: async (maxCount) => {
          if (this.refusal) throw new Error(`The gallery permission is ${this.refusal}`);
          return photoLibrary.pickPhotos(maxCount);
        },
      },
    };
  }
}

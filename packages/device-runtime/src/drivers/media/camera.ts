import type { CameraOptions } from '../../hardware/io';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';

/** A photo replaces the previous one only when it is complete. The prefix avoids users' names. */
const PARTIAL_PHOTO_PATH = 'tinwire-photo.part';

function toCameraOptions(options: DriverOptions<'camera'>): CameraOptions {
  const { d0, d1, d2, d3, d4, d5, d6, d7 } = options;
  const [width = 0, height = 0] = options.resolution.split('x').map(Number);
  return {
    sdaPin: options.sda,
    sclPin: options.scl,
    xclkPin: options.xclk,
    pclkPin: options.pclk,
    vsyncPin: options.vsync,
    hrefPin: options.href,
    dataPins: [d0, d1, d2, d3, d4, d5, d6, d7],
    powerDownPin: options.power_down,
    resetPin: options.reset,
    width,
    height,
  };
}

export function createCamera(
  options: DriverOptions<'camera'>,
  context: DriverContext,
): Driver<'camera'> {
  const { files } = context;
  const camera = context.addResource(context.io.openCamera(toCameraOptions(options)));

  function savePhoto(path: string): void {
    files.write(PARTIAL_PHOTO_PATH, new Uint8Array(0));
    try {
      const isCaptured = camera.capture((bytes) => files.append(PARTIAL_PHOTO_PATH, bytes));
      if (!isCaptured) throw context.createFault('part-missing');
      files.rename(PARTIAL_PHOTO_PATH, path);
    } catch (error) {
      files.remove(PARTIAL_PHOTO_PATH);
      throw error;
    }
  }

  return { methods: { save_photo: savePhoto } };
}

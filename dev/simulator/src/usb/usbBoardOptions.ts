import { macSchema } from '@tinwire/protocol';
import { z } from 'zod';
import { BOARD_MODELS, type ModelName } from './boardModels';

export const usbBoardSchema = z.strictObject({
  model: z.enum(Object.keys(BOARD_MODELS) as ModelName[]).default('s3-n16r8'),
  mac: macSchema.default('F412FA5C7E30'),
  fault: z
    .enum([
      /** DTR does not reach the boot pin, so the user has to hold BOOT. */
      'no-auto-boot',
      'secure-boot',
      'flash-disconnected',
      /** One bit of each write is stored wrong. */
      'flash-worn',
      'unplugged-mid-write',
      /** The port leaves the bus when the firmware starts. */
      'reenumerates',
    ])
    .optional(),
});

export type UsbBoardOptions = z.infer<typeof usbBoardSchema>;

import { deviceFrameSchema, type DeviceFrame } from '@tinwire/protocol';
import { z } from 'zod';
import { describeValidationError } from '../http/apiError';

const LIST_FIELDS = ['points', 'variables'] as const;

const compiledFrameSchema = z.compile(deviceFrameSchema, { strict: true });

const looseFrameSchema = z.looseObject({
  sequenceNumber: z.int().optional().catch(undefined),
  points: z.array(z.unknown()).optional().catch(undefined),
  variables: z.array(z.unknown()).optional().catch(undefined),
});

interface ParseResult {
  /** The frame, or what is left of it without its invalid list items. */
  frame?: DeviceFrame;
  /** Why all or part of the input was refused. */
  problem?: string;
  /** The sequence number of an invalid frame, if it has one. */
  sequenceNumber?: number;
}

/** Validates a frame. One invalid point or declaration does not cost the others in its frame. */
export function parseDeviceFrame(input: unknown): ParseResult {
  const { data, error } = compiledFrameSchema.safeParse(input);
  if (!error) return { frame: data };

  const remainder = looseFrameSchema.safeParse(input).data ?? {};
  for (const field of LIST_FIELDS) {
    const invalidIndexes = new Set(
      error.issues.filter(({ path }) => path[0] === field).map(({ path }) => path[1]),
    );
    remainder[field] = remainder[field]?.filter((_item, index) => !invalidIndexes.has(index));
  }
  return {
    frame: compiledFrameSchema.safeParse(remainder).data,
    problem: describeValidationError(error),
    sequenceNumber: remainder.sequenceNumber,
  };
}

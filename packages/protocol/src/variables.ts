import { z } from 'zod';
import { deviceParamsSchema, idSchema, textSchema, timestampSchema } from './common';
import type { Endpoint } from './endpoint';
import {
  MAX_STRING_VALUE_LENGTH,
  MAX_UNIT_LENGTH,
  MAX_VARIABLE_COUNT,
  MAX_VARIABLE_KEY_LENGTH,
} from './limits';

export const variableKeySchema = textSchema.min(1).max(MAX_VARIABLE_KEY_LENGTH);

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

export const controlValueSchema = z.union([
  z.number(),
  z.boolean(),
  textSchema.max(MAX_STRING_VALUE_LENGTH),
]);
export type ControlValue = z.infer<typeof controlValueSchema>;

export const variableValueSchema = z.union([...controlValueSchema.options, positionSchema]);
export type VariableValue = z.infer<typeof variableValueSchema>;

const variableTypeSchema = z.enum(['number', 'bool', 'string', 'position']);
export type VariableType = z.infer<typeof variableTypeSchema>;

export const variableDeclarationSchema = z.object({
  key: variableKeySchema,
  type: variableTypeSchema,
  unit: textSchema.max(MAX_UNIT_LENGTH).optional(),
  min: z.number().optional(),
  max: z.number().optional(),
  step: z.number().positive().optional(),
  staleAfterMs: z.number().positive().optional(),
  writable: z.boolean(),
});
export type VariableDeclaration = z.infer<typeof variableDeclarationSchema>;

export const variableSchema = z.object({
  deviceId: idSchema,
  key: variableKeySchema,
  type: variableTypeSchema,
  unit: z.string().nullable(),
  min: z.number().nullable(),
  max: z.number().nullable(),
  staleAfterMs: z.number().nullable(),
  writable: z.boolean(),
  /** False when the board's latest declaration omits the variable. Only then can it be removed. */
  declared: z.boolean(),
  lastValue: variableValueSchema.nullable(),
  lastAt: timestampSchema.nullable(),
});
export type Variable = z.infer<typeof variableSchema>;

const tileKindSchema = z.enum(['number', 'gauge', 'chart', 'switch', 'slider', 'map']);
export type TileKind = z.infer<typeof tileKindSchema>;

const tileSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  variableKey: variableKeySchema,
  kind: tileKindSchema,
  order: z.int(),
  step: z.number().nullable(),
});
export type Tile = z.infer<typeof tileSchema>;

const tileParamsSchema = deviceParamsSchema.extend({ tileId: idSchema });

export const variableEndpoints = {
  listVariables: {
    method: 'GET',
    path: '/devices/:deviceId/variables',
    params: deviceParamsSchema,
    response: z.array(variableSchema),
  },
  listTiles: {
    method: 'GET',
    path: '/devices/:deviceId/tiles',
    params: deviceParamsSchema,
    response: z.array(tileSchema),
  },
  /** Tiles that `tileIds` omits keep their relative order, after the listed ones. */
  reorderTiles: {
    method: 'PUT',
    path: '/devices/:deviceId/tiles/order',
    params: deviceParamsSchema,
    body: z.object({ tileIds: z.array(idSchema).max(2 * MAX_VARIABLE_COUNT) }),
    response: z.array(tileSchema),
  },
  updateTile: {
    method: 'PATCH',
    path: '/devices/:deviceId/tiles/:tileId',
    params: tileParamsSchema,
    body: z.object({ kind: tileKindSchema }),
    response: tileSchema,
  },
  /** Removes the tile with its variable and history. */
  deleteTile: {
    method: 'DELETE',
    path: '/devices/:deviceId/tiles/:tileId',
    params: tileParamsSchema,
  },
} satisfies Record<string, Endpoint>;

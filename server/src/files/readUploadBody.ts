import { promisify } from 'node:util';
import { MAX_FILE_BYTES } from '@tinwire/protocol';
import express, { type Request, type Response } from 'express';

const parseRawBody = promisify(express.raw({ type: () => true, limit: MAX_FILE_BYTES }));

/** Rejects when the body is too large or the connection ends before all of it has arrived. */
export async function readUploadBody(request: Request, response: Response): Promise<Buffer> {
  await parseRawBody(request, response);
  return (request.body as Buffer | undefined) ?? Buffer.alloc(0);
}

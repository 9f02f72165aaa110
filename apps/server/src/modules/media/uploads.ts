import fastifyMultipart from '@fastify/multipart';
import { MAX_IMAGE_BYTES } from '@headgate/domain';
import type { FastifyError } from 'fastify';
import * as z from 'zod';
import type { HttpServer } from '../../context';
import { ApiError } from '../../errors';
import { createImageSizeError } from './images';

const MULTIPART_LIMITS = { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 8, fieldSize: 1024 };
const MAX_REQUEST_BYTES = MAX_IMAGE_BYTES + 64 * 1024;

/** Body of an image upload. Extend it with the route's text fields. */
export const imageUploadSchema = z.object({
  file: z
    .custom<Buffer>((value) => Buffer.isBuffer(value), 'Attach an image')
    .meta({ type: 'string', format: 'binary' }),
});

/** Parses the multipart requests of one module's scope into `request.body`, whatever the order of the parts. */
export async function registerImageUploads(app: HttpServer): Promise<void> {
  await app.register(fastifyMultipart, { limits: MULTIPART_LIMITS });
  app.addHook('preValidation', async (request) => {
    if (!request.isMultipart()) return;
    // The parser reports an oversized file only after it has read all of it.
    if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES)
      throw createImageSizeError('tooManyBytes');
    const entries: [string, unknown][] = [];
    try {
      for await (const part of request.parts()) {
        entries.push([part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value]);
      }
    } catch (error) {
      const { code, message } = error as FastifyError;
      if (code === 'FST_REQ_FILE_TOO_LARGE') throw createImageSizeError('tooManyBytes');
      // The parser's own errors have no status code and would be reported as 500.
      throw new ApiError('VALIDATION_FAILED', `invalid multipart body: ${message}`);
    }
    request.body = Object.fromEntries(entries);
  });
}

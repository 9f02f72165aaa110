import { idSchema, imageVariants } from '@headgate/domain';
import * as z from 'zod';
import type { ServerModule } from '../../context';
import { idParamsSchema } from '../../plugins/authorization';
import { encodeImage } from './images';
import { readImage, storeImage } from './service';
import { imageUploadSchema, registerImageUploads } from './uploads';

const mediaSchema = z.object({ id: z.string() });

export const mediaModule: ServerModule = {
  async registerRoutes(app, context) {
    await registerImageUploads(app);

    app.post(
      '/media',
      {
        config: { access: 'media:upload' },
        schema: {
          consumes: ['multipart/form-data'],
          body: imageUploadSchema.extend({ id: idSchema.optional() }),
          response: { 200: mediaSchema, 201: mediaSchema },
        },
      },
      async ({ actor, body }, reply) => {
        const image = await encodeImage(body.file);
        const { id, isReplay } = await context.runTransaction((tx) =>
          storeImage(tx, context, image, { id: body.id, uploadedBy: actor.id }),
        );
        return reply.code(isReplay ? 200 : 201).send({ id });
      },
    );

    app.get(
      '/media/:id',
      {
        config: { access: 'district:read' },
        schema: {
          params: idParamsSchema,
          querystring: z.object({ variant: z.enum(imageVariants).default('full') }),
        },
      },
      async ({ actor, params, query }, reply) => {
        const image = await readImage(context, actor, params.id, query.variant);
        return reply
          .type('image/jpeg')
          .headers({ 'cache-control': 'private, max-age=31536000, immutable', vary: 'Authorization' })
          .send(image);
      },
    );
  },
};

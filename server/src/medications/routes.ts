import type { FastifyInstance } from 'fastify';
import * as z from 'zod/mini';
import { checkWith, field } from '@symptom-diary/core/records';
import type { Context } from '../context';
import { accept, ApiError } from '../http/errors';
import { documented } from '../http/openapi';
import { logFailure } from '../log';
import { searchChembl } from './chembl';

const querySchema = z.object({
  q: field.text('Medicine name').check(z.minLength(3, 'Type at least 3 letters of the name.')),
});

const answerSchema = z.object({
  items: z.array(z.object({ name: z.string(), otherNames: z.array(z.string()), chemblId: z.string() })),
});

export function lookupRoute(app: FastifyInstance, { settings, log }: Context): void {
  app.get(
    '/medications/lookup',
    documented({ summary: 'Look a medicine up in ChEMBL', query: querySchema, answer: answerSchema }),
    async (request) => {
      const { q } = accept(checkWith(querySchema, request.query));
      try {
        return { items: await searchChembl(settings.chemblUrl, q.replace(/\s+/g, ' ')) };
      } catch (error) {
        logFailure(log, 'Looking up a medicine', error);
        throw new ApiError(
          'lookup_failed',
          'The online lookup is not answering. You can type the name yourself.',
        );
      }
    },
  );
}

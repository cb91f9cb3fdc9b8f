import { Language, LANGUAGES } from '@mileage/core/language';
import type { FastifyRequest } from 'fastify';

/** The language for a public page, by what the viewer's browser asks for. */
export const viewerLanguage = (request: FastifyRequest): Language =>
  Language.catch('en').parse(request.languages([...LANGUAGES]));

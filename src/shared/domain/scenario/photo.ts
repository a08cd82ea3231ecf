import { z } from 'zod/v3';

export const photoSchema = z.object({
  id: z.string().uuid(),
  scenarioId: z.string().uuid(),
  /** Relative to the photos folder, since the app's own folder moves when it is updated. */
  localUri: z.string().regex(/^[\w-]+\.jpg$/),
  remoteId: z.string().optional(),
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
});

export type Photo = z.infer<typeof photoSchema>;

export const newPhoto = (id: string, scenarioId: string): Photo => ({
  id,
  scenarioId,
  localUri: `${id}.jpg`,
  uploadState: 'pending',
});

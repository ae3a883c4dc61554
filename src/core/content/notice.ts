import * as z from 'zod/mini';
import { bookTextSchema } from './language';
import { contentIdSchema } from './tour';

const NOTICE_KINDS = ['road_closed', 'wildlife', 'other'] as const;

export const noticeSchema = z.object({
  /** The tours that it concerns: one tour, or all that start from one parking. */
  tourIds: z.array(contentIdSchema),
  subject: z.enum(['tour', 'parking']),
  kind: z.enum(NOTICE_KINDS),
  binding: z.boolean(),
  /** First and last day in the region, both included. Null leaves that end open. */
  from: z.nullable(z.iso.date()),
  to: z.nullable(z.iso.date()),
  /** Recurs every year: only month and day count, and the period may cross New Year. */
  yearly: z.boolean(),
  text: bookTextSchema,
  /** The day on which the guide last confirmed it, where the guide said so. */
  checkedOn: z.nullable(z.iso.date()),
});
export type Notice = z.infer<typeof noticeSchema>;

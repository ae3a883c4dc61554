import type { FastifyReply, FastifyRequest } from 'fastify';
import { RECEIPT_HEADER } from '@core/content/archive';
import { withinMs } from '@core/time/deadline';
import { sendFailure } from './replies';

/** Resolves to whether a receipt entitles to Pro. Rejects when the store cannot say. */
export type VerifyReceipt = (receipt: string) => Promise<boolean>;

/** Shorter than the app's patience, so that the app hears of the outage. */
const VERIFY_LIMIT_MS = 8000;

/** A 403 locks a phone's Pro tours, so it is sent only for a clear refusal. */
export const requireReceipt =
  (verify: VerifyReceipt) => async (request: FastifyRequest, reply: FastifyReply) => {
    const receipt = request.headers[RECEIPT_HEADER];
    if (!receipt || typeof receipt !== 'string') return sendFailure(reply, 403, 'receipt_missing');
    try {
      const isEntitled = await withinMs(VERIFY_LIMIT_MS, () => verify(receipt));
      return isEntitled ? undefined : sendFailure(reply, 403, 'receipt_refused');
    } catch {
      // The verifier's own error may quote the receipt, so it stays out of the log.
      request.log.error('The receipt verifier gave no answer');
      return sendFailure(reply.header('retry-after', 30), 503, 'verifier_unavailable');
    }
  };

import type { ErrorCode } from 'expo-iap';

import { BillingError, type BillingFailure } from '@ports/billing';

const FAILURES: Partial<Record<`${ErrorCode}`, BillingFailure>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'connection-closed': 'unreachable',
  'init-connection': 'unreachable',
  'network-error': 'unreachable',
  'not-prepared': 'unreachable',
  'query-product': 'unreachable',
  'remote-error': 'unreachable',
  'service-disconnected': 'unreachable',
  'service-error': 'unreachable',
  'service-timeout': 'unreachable',
  'sync-error': 'unreachable',
};

export function convertToBillingError(error: unknown): BillingError {
  if (error instanceof BillingError) return error;
  const { code } = Object(error) as { code?: ErrorCode };
  return new BillingError((code && FAILURES[code]) ?? 'failed');
}

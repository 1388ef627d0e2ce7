import type { RefusalCode } from '@core/wire/refusal';

export function expectRefusal(call: Promise<unknown>, status: number, code: RefusalCode) {
  return expect(call).rejects.toMatchObject({ name: 'RefusalError', status, code });
}

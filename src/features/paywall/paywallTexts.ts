import type { PurchaseOutcome } from '@core/premium/outcome';
import type { Store } from '@core/wire/purchase';
import type { NoticeProps } from '@ui/components/Notice';

export const STORE_DETAILS: Record<Store, { name: string; accountName: string; termsUrl: string }> =
  {
    apple: {
      name: 'the App Store',
      accountName: 'Apple Account',
      termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    },
    google: {
      name: 'Google Play',
      accountName: 'Google Account',
      termsUrl: 'https://play.google.com/about/play-terms/',
    },
  };

/** Null for a confirmed purchase, which changes the whole screen instead. */
export function describeOutcome(outcome: PurchaseOutcome, store: Store): NoticeProps | null {
  const { name, accountName } = STORE_DETAILS[store];
  switch (outcome) {
    case 'confirmed':
      return null;
    case 'unconfirmed':
      return {
        message: 'You have paid, but our server hasn’t confirmed it yet. The app keeps trying.',
      };
    case 'in_use':
      return {
        message:
          'This subscription belongs to another Riding Light account. Sign in with that one.',
      };
    case 'not_found':
      return {
        tone: 'neutral',
        message: `This phone’s ${accountName} has no running subscription.`,
      };
    case 'offline':
      return {
        message: 'Can’t reach our server. You have not been charged. Try again when online.',
      };
    case 'cancelled':
      return { tone: 'neutral', message: 'Cancelled. You have not been charged.' };
    case 'pending':
      return {
        tone: 'neutral',
        icon: 'clock-outline',
        message: 'Your payment is waiting for approval. Premium starts once it goes through.',
      };
    case 'unreachable':
      return { message: `Can’t reach ${name}. Check your connection and try again.` };
    case 'failed':
      return {
        message: `That didn’t go through. Check your payment details in ${name} and try again.`,
      };
  }
}

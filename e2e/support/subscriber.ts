import { TEST_NOW } from '@testing/phone/testDevice';
import { afterPayment } from '../../dev/store/storeSwitches';

/** The store of someone who has just paid for 30 days. */
export const subscribedStore = () => afterPayment('pro.monthly', TEST_NOW);

/** The account that the dev panel signs in. It gets a random code by mail like any other. */
export const TEST_LOGIN_EMAIL = 'skipper@example.com';

export const TEST_LOGIN_PORT = Number(process.env.EXPO_PUBLIC_TEST_LOGIN_PORT ?? 3001);

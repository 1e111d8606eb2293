/** The fixed user. Only the API that dev/ starts knows this token. */
export const TEST_LOGIN = { idToken: 'rosinbook-dev-id-token', subject: 'dev-coach' };

/** The route modules under app/. Metro resolves `require.context` when it bundles. */
export const routeContext = require.context('../../../app');

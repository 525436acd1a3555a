/** The routes, of either stack, on which the other person holds the phone. */
export const SHOW_MODE_ROUTE_NAMES = ['ShowMode', 'PassportCard', 'PassportImage'];

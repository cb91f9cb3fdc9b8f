/**
 * pdfkit and its fonts are large, so they load when first wanted. Keep to this one `import()`:
 * whatever two of them share, Expo's web build loads at start-up.
 */
export const loadMakers = () => import('./makers');

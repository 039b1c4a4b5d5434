/** The parent PIN of every preview scenario. */
export const TEST_PIN = '2468';

/** An advocate's neck bands, as an SVG path in a 64 × 64 box. */
export const BRAND_MARK_PATH = 'M17 13.5Q32 20 47 13.5V18Q32 24.5 17 18Z M25.5 24H31.2L30 53L18.5 51Z M32.8 24H38.5L45.5 51L34 53Z';

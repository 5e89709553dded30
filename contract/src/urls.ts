export const API_PREFIX = '/api/v1';

/** Pictures are served at `/media/<path>?w=<width>`, at these widths only. */
export const IMAGE_WIDTHS = [96, 160, 240, 320, 400, 560, 800, 1200, 1600] as const;

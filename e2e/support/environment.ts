export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const VIEWPORTS = {
  'small-phone': { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  'tablet-portrait': { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
};

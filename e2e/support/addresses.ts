const firstPort = Number(process.env.E2E_PORT ?? 18400);

export const previewPort = firstPort;
export const serverPort = firstPort + 1;
export const audioPort = firstPort + 2;

export const previewUrl = `http://127.0.0.1:${previewPort}`;
export const serverUrl = `http://127.0.0.1:${serverPort}`;

/** Prints PDFs for the browser preview, where expo-print returns no file. */
import { createPdfRendererServer } from './pdfRendererServer';

const HOST = '127.0.0.1';
const PORT = 8083;

const server = createPdfRendererServer().listen(PORT, HOST, () => {
  console.log(`PDF renderer listening on http://${HOST}:${PORT}`);
});

// Playwright handles these signals once Chromium runs, which disables Node's default exit.
for (const signal of ['SIGTERM', 'SIGHUP']) {
  process.once(signal, () => server.close());
}

import type { BrowserContext } from '@playwright/test';

declare global {
  interface Window {
    reportPolicyViolation: (description: string) => Promise<void>;
  }
}

/** Adds to `faults` each uncaught error, CSP violation and request that is not for `serverUrl`. */
export async function watchForFaults(context: BrowserContext, serverUrl: string, faults: string[]) {
  const { hostname } = new URL(serverUrl);
  function checkHost(address: string) {
    const url = new URL(address);
    // Addresses of data and blobs have no host.
    if (url.hostname && url.hostname !== hostname) faults.push(`Request to another host: ${url}`);
  }

  context.on('weberror', (event) =>
    faults.push(`Uncaught: ${event.error().stack || event.error()}`),
  );
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  await context.exposeFunction('reportPolicyViolation', (description: string) =>
    faults.push(`Content security policy: ${description}`),
  );
  await context.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', (event) => {
      const { effectiveDirective, blockedURI, sourceFile, lineNumber, columnNumber } = event;
      void window.reportPolicyViolation(
        `${effectiveDirective} blocked ${blockedURI} at ${sourceFile}:${lineNumber}:${columnNumber}`,
      );
    });
  });
}

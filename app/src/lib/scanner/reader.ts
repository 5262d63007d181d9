/** Resolves once the camera can read QR codes. A phone's can from the start. */
export function prepareReader(): Promise<void> {
  return Promise.resolve();
}

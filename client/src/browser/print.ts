const FRAME_ID = 'print-frame';

/** Prints a whole HTML document from a hidden frame, which stays until the next print since the dialog reads it. */
export function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: 'Printing',
    srcdoc: html,
  });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame.contentWindow?.print()));
    document.body.append(frame);
  });
}

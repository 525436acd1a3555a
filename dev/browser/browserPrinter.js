const FRAME_ID = 'print-frame';

async function printHtml(html) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    srcdoc: html,
    style: 'position: fixed; visibility: hidden',
  });
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow.print();
}

/** Opens the browser's print dialog for both actions; its "Save as PDF" stands in for sharing. */
export const browserPrinter = { printHtml, sharePdf: ({ html }) => printHtml(html) };

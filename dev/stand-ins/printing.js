const PRINT_FRAME_ID = 'print-frame';

export const printing = {
  /** A page cannot render a PDF, so the returned URI holds `html` itself. */
  async renderPdf({ html }) {
    return URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  },

  /** Opens the browser's print dialog. The hidden frame remains, so that a test can read it. */
  async printHtml({ html }) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: PRINT_FRAME_ID, hidden: true, srcdoc: html });
    frame.addEventListener('load', () => frame.contentWindow.print());
    document.body.append(frame);
  },
};

function downloadFile(uri, fileName) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export const sharing = {
  async shareFile({ uri, fileName }) {
    // The printing stand-in yields HTML in place of a PDF, and the extension must match it.
    const { headers } = await fetch(uri);
    downloadFile(uri, headers.get('content-type') === 'text/html' ? `${fileName}.html` : fileName);
  },

  async shareText(text) {
    downloadFile(URL.createObjectURL(new Blob([text], { type: 'text/plain' })), 'shared-text.txt');
  },
};

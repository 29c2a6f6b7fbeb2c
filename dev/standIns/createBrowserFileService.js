function decodeContent({ content, encoding }) {
  return encoding === 'base64'
    ? Uint8Array.from(atob(content), character => character.charCodeAt(0))
    : content;
}

function selectFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/**
 * Shares a file as a download and picks one with a file input.
 *
 * @returns {import('../../src/services/interfaces').FileService}
 */
export function createBrowserFileService() {
  const objectUrls = [];
  return {
    async shareFile(file) {
      const link = document.createElement('a');
      link.download = file.name;
      link.href = URL.createObjectURL(
        new Blob([decodeContent(file)], { type: file.mimeType }),
      );
      objectUrls.push(link.href);
      link.click();
    },
    async pickFile() {
      const file = await selectFile();
      return file && { byteCount: file.size, readText: () => file.text() };
    },
    async removeSharedFiles() {
      objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
    },
  };
}

const downloadFile = async ({fileName, text}) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: 'application/json'}));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return true;
};

/** Resolves to the chosen File, or to null on cancel. */
const chooseFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

/** Stands in for the share sheet and the document picker with downloads and uploads. */
export const createBrowserBackupFiles = () => ({
  shareFile: downloadFile,
  saveFile: downloadFile,
  pickFile: async ({maxBytes}) => {
    const file = await chooseFile();
    if (!file) {
      return {status: 'cancelled'};
    }
    return file.size > maxBytes
      ? {status: 'tooLarge'}
      : {status: 'picked', text: await file.text()};
  },
  removeCachedFiles: async () => {},
});

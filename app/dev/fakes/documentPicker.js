export const describeFile = (file) => ({
  uri: URL.createObjectURL(file),
  name: file.name,
  mime: file.type || 'application/octet-stream',
  sizeBytes: file.size,
});

export const documentPicker = {
  pick: () =>
    new Promise((resolve) => {
      const input = document.getElementById('file-input');
      input.value = '';
      input.onchange = () => resolve(input.files.length > 0 ? describeFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};

/** Records shared files in `sharedFiles`. The picker is cancelled until `setPickedFile` is called. */
export function createFakeFileSharing() {
  const sharedFiles = [];
  let pickedFile = null;

  return {
    sharedFiles,
    setPickedFile(file) {
      pickedFile = file;
    },
    async shareJsonFile(file) {
      sharedFiles.push(file);
    },
    pickTextFile: async () => pickedFile,
  };
}

export const files = {
  cannotShare: 'Sharing is not available here – save the file instead',
  saveRefused: 'The file could not be saved there – choose another place',
  dialogRefused: 'The file browser could not be opened – try again',
};

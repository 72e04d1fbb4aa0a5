export const files = {
  cannotShare: 'Sharing is not available here – save the file instead',
  cannotShareList: 'Sharing is not available here',
  saveRefused: 'The file could not be saved there – choose another place',
  dialogRefused: 'The file browser could not be opened – try again',
  access: {
    ok: 'ok',
    short: 'cut short',
    stale: 'relink needed',
    replaced: 'file replaced',
    cleared: 'cleared',
  },
  replaced: 'Another frame has replaced this file – relink',
  leftOut: '{{name}} is cut short, and was left out',
  leftOutMany:
    '{{count}} files are cut short, and were left out, such as {{name}}',
  needsTap:
    'The browser gives access to this file only after a tap – try again',
  tooMany:
    'FieldStack holds {{limit}} files, and these would make {{total}} – remove some from the Library, or delete a project',
  relinking: 'Looking for the missing files',
  relink: 'Relink',
  relinkFolder: 'Relink folder',
  relinked_one: '{{count}} file relinked',
  relinked_other: '{{count}} files relinked',
  noneInFolder: 'None of the missing files is in that folder',
  manyCompressed_one: '{{cause}}, as is {{count}} more file',
  manyCompressed_other: '{{cause}}, as are {{count}} more files',
  emptyFolder: 'That folder holds no FITS files',
  otherFrame: {
    title: 'This looks like another frame',
    message: 'Before: {{was}}\nPicked: {{picked}}',
    accept: 'Relink anyway',
  },
  fleeting: {
    title: 'These files will need relinking',
    message:
      'Android will not remember these {{count}} files once FieldStack closes. Choose their folder instead, and it remembers them all.',
    moveFirst:
      'Android will not remember these {{count}} files once FieldStack closes. It remembers a whole folder, but not Download itself or the top of the storage. Put the files in a folder of their own, and choose that.',
    accept: 'Add anyway',
  },
  saved: 'Saved as {{name}}',
  source: { files: 'Add files', folder: 'Add folder', library: 'From Library' },
  fromLibrary: {
    title: 'Add from the Library',
    add_one: 'Add {{count}} frame',
    add_other: 'Add {{count}} frames',
  },
  foldersUnavailable:
    'This build cannot open folders – choose the files instead',
  notSeekable:
    'That app only streams the file – save it to this device and open it there',
};

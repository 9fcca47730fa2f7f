export const mediaStrings = {
  addPhotos: 'Add photos',
  attachedCount: '{{count}} of {{maxCount}}',
  photo: 'Photo {{number}} of {{total}}',
  position: '{{number}} / {{total}}',
  removePhoto: 'Remove photo {{number}}',
  retryUpload: 'Retry upload',
  uploading: 'Uploading',
  pickerFailed: 'Your photos couldn’t be opened. Try again.',
  unreadable_one: 'A file couldn’t be read as a photo and was left out.',
  unreadable_other: '{{count}} files couldn’t be read as photos and were left out.',
  errors: {
    imageTooLarge: 'That photo is larger than 10 MB.',
    imageTooManyPixels: 'That photo’s resolution is too high.',
    imageFormatUnsupported: 'Use a JPEG, PNG or WebP photo.',
    imageCorrupt: 'That photo is damaged and can’t be opened.',
    imageUnavailable: 'A photo has to be uploaded again.',
  },
} as const;

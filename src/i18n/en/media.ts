export const media = {
  errors: {
    file_too_large: 'This file is larger than 100 MB. Choose a smaller one.',
    file_empty: 'This file is empty. Choose another one.',
    file_unreadable: 'This file is no longer on your device. Remove it and attach it again.',
    unsupported_photo: 'This picture can’t be used as a photo. Choose another one.',
    unsupported_video: 'Only MP4 and MOV videos can be played here. Attach this one as a file.',
    upload_failed: 'The upload didn’t finish. Check your connection and retry.',
    download_failed: 'The download didn’t finish. Check your connection and try again.',
  },
} as const;

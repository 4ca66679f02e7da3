export const media = {
  attach: 'Add attachment',
  attachments: 'Attachments',
  attachmentCount_one: '{{count}} attachment',
  attachmentCount_other: '{{count}} attachments',
  fileHint: 'Sent in full size, up to 100 MB each',
  sources: {
    choosePhotos: 'Choose photos',
    takePhoto: 'Take a photo',
    chooseVideo: 'Choose a video',
    recordVideo: 'Record a video',
    chooseFiles: 'Choose files',
  },
  limits: {
    photo: 'You can add up to {{count}} photos.',
    video: 'You can add only {{count}} video.',
    file: 'You can add up to {{count}} files.',
  },
  uploading: 'Uploading {{fileName}}',
  percent: '{{percent}}%',
  failed: 'Failed',
  retryUpload: 'Failed. Retry uploading {{fileName}}',
  removeAttachment: 'Remove {{fileName}}',
  photoPosition: 'Photo {{position}} of {{count}}',
  photoPositionWithMore: 'Photo {{position}} of {{count}}, +{{hiddenCount}} more',
  morePhotos: '+{{count}}',
  video: 'Video',
  playVideo: 'Play video',
  open: 'Open',
  download: 'Download',
  downloading: 'Downloading {{fileName}}',
  cancelDownload: 'Cancel download',
  viewer: {
    photo: 'Photo',
    previous: 'Previous photo',
    next: 'Next photo',
    save: 'Save or share',
    page: 'Page {{pageNumber}} of {{pageCount}}',
    photoFailed: 'This photo couldn’t be loaded.',
    videoFailed: 'This video couldn’t be played. Retry, or save it and open it in another app.',
    pdfFailed: 'This PDF couldn’t be loaded. Check your connection and retry.',
    pdfUnreadable:
      'This PDF couldn’t be shown. It may be damaged or need a password. Retry, or save it and open it in another app.',
  },
  recorder: {
    start: 'Start recording',
    stop: 'Stop recording',
    flip: 'Flip camera',
    timer: '{{elapsed}} / {{limit}}',
    retake: 'Retake',
    use: 'Use video',
    failed: 'The camera isn’t available. Close other apps that use it, then retry.',
  },
  profilePhoto: {
    title: 'Profile photo',
    name: 'your photo',
    add: 'Add photo',
    change: 'Change photo',
    choose: 'Choose a photo',
    keepPrevious: 'Keep previous photo',
    remove: 'Remove photo',
  },
  permissions: {
    openSettings: 'Open settings',
    notNow: 'Not now',
    camera: {
      title: 'Allow camera access',
      message:
        'Clubroom needs your camera to take photos and record videos. Turn on Camera for Clubroom in your settings.',
    },
    microphone: {
      title: 'Allow microphone access',
      message:
        'Clubroom needs your microphone to record videos with sound. Turn on Microphone for Clubroom in your settings.',
    },
    calendar: {
      title: 'Allow calendar access',
      message:
        'Clubroom needs your calendar to add events and keep them up to date. Turn on full Calendar access for Clubroom in your settings.',
    },
    notifications: {
      title: 'Allow notifications',
      message:
        'Clubroom can’t tell you about new messages, news or events while notifications are off. Turn them on for Clubroom in your settings.',
    },
  },
  errors: {
    file_too_large: 'This file is larger than 100 MB. Choose a smaller one.',
    file_empty: 'This file is empty. Choose another one.',
    file_unreadable: 'This file is no longer on your device. Remove it and attach it again.',
    unsupported_photo: 'This picture can’t be used as a photo. Choose another one.',
    unsupported_video: 'Only MP4 and MOV videos can be played here. Attach this one as a file.',
    location_not_removed:
      'This file may show where it was taken, and that can’t be removed. To send it anyway, put it in a ZIP file.',
    too_many_uploads: 'You’ve reached the hourly upload limit of 150 photos, 300 files or 2 GB.',
    upload_failed: 'The upload didn’t finish. Check your connection.',
    download_failed: 'The download didn’t finish. Check your connection and try again.',
  },
} as const;

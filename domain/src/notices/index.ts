export * from './noticeRecipient';
export * from './officialNotice';

import type { NotificationCatalog } from '../NotificationDefinition';

function describeReport(contentType: string): string {
  return `A member reported ${contentType === 'event' ? 'an' : 'a'} ${contentType}.`;
}

export const reportCatalog = {
  groupReportFiled: {
    kind: 'groupActivity',
    ignoresBlocks: true,
    render: ({ contentType }, { group }) =>
      group && {
        title: group.name,
        body: describeReport(contentType),
        target: { type: 'groupReports', id: group.id },
      },
  },
  reportFiled: {
    kind: 'administration',
    ignoresBlocks: true,
    render: ({ contentType }) => ({
      title: 'New report',
      body: describeReport(contentType),
      target: { type: 'reports', id: '' },
    }),
  },
} satisfies Partial<NotificationCatalog>;

export type AdminRoutes = {
  Administration: undefined;
  Roster: undefined;
  RosterEntry: { entryId: string } | { memberId: string };
  /** Without `entryId`, adds an entry. */
  RosterEntryForm: { entryId?: string };
  RosterImport: undefined;
  OrganizationAuditLog: undefined;
  Reports: undefined;
  /** `documentPath` names a post, comment, message or `members/{id}`. */
  ReportContent: { documentPath: string; authorId: string };
};

/** The logins that the preview offers in place of Apple's and Google's sign-in pages. */
export const TEST_LOGINS = [
  { subject: "test-new", label: "New member", description: "No nickname and no backup" },
  {
    subject: "test-returning",
    label: "Returning member",
    description: "A nickname and 35 days to restore",
  },
  { subject: "test-second", label: "Second member", description: "For a second browser window" },
] as const;

export type TestSubject = (typeof TEST_LOGINS)[number]["subject"];

import type { Email, Mailer } from "@/server/mail/mailer";

export type RecordingMailer = Mailer & { emails: Email[] };

export function createRecordingMailer(onEmail?: (email: Email) => void): RecordingMailer {
  const emails: Email[] = [];
  return {
    emails,
    async sendEmail(email) {
      emails.push(email);
      onEmail?.(email);
    },
  };
}

import { authenticateToken, issueToken, revokeToken } from "@/server/auth/tokens";
import type { Dependencies } from "@/server/dependencies";
import { findUser, findUserByEmail, getUser, insertUser, updateUser } from "@/server/users/queries";
import { serializeUser } from "@/server/users/serialize-user";
import { CONSENT_VERSION, type SessionResponse } from "@/shared/api/auth";

import { mergeGuest } from "./merge-guest";

type SignInRequest = { email: string; timezone: string | undefined; previousToken: string | undefined };

/** A token that is no longer valid is ignored, so that it cannot prevent a sign-in. */
async function findGuestId(dependencies: Dependencies<"db" | "clock">, token: string): Promise<string | undefined> {
  const userId = await authenticateToken(dependencies, token);
  const user = userId === null ? undefined : await findUser(dependencies.db, userId);
  return user?.authSubject === null ? user.id : undefined;
}

async function resolveAccountId(
  dependencies: Dependencies<"db" | "clock">,
  { email, timezone = "UTC", previousToken }: SignInRequest,
): Promise<string> {
  const guestId = previousToken && (await findGuestId(dependencies, previousToken));
  const account = await findUserByEmail(dependencies.db, email);
  if (account) {
    if (guestId) {
      await mergeGuest(dependencies, guestId, account.id);
    }
    return account.id;
  }
  if (guestId) {
    await updateUser(dependencies.db, guestId, { authSubject: email });
    return guestId;
  }
  // Without a guest, the app's sign-in screen shows the disclosure.
  return (await insertUser(dependencies, { authSubject: email, timezone, consentVersion: CONSENT_VERSION })).id;
}

/** Starts a session for the account of a verified email. Its token replaces `previousToken`. */
export function signIn({ db, clock }: Dependencies<"db" | "clock">, request: SignInRequest): Promise<SessionResponse> {
  return db.transaction(async (transaction) => {
    const userId = await resolveAccountId({ db: transaction, clock }, request);
    if (request.previousToken) {
      await revokeToken(transaction, request.previousToken);
    }
    const token = await issueToken({ db: transaction, clock }, userId);
    return { token, user: serializeUser(await getUser(transaction, userId)) };
  });
}

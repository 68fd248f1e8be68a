import { eq } from "drizzle-orm";

import { type Database, getFirstRow } from "@/server/db/database";
import { storeSubscriptions } from "@/server/db/schema/entitlements";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";
import { lockUser } from "@/server/users/queries";

import { getEntitlement, updateEntitlement } from "./queries";

async function bindStoreSubscription(transaction: Database, userId: string, subscriptionId: string): Promise<void> {
  await transaction.insert(storeSubscriptions).values({ subscriptionId, userId }).onConflictDoNothing();
  const subscription = getFirstRow(
    await transaction.select().from(storeSubscriptions).where(eq(storeSubscriptions.subscriptionId, subscriptionId)),
  );
  if (subscription.userId !== userId) {
    throw new ApiError(
      "receipt_in_use",
      `The receipt's subscription belongs to an account other than userId=${userId}`,
    );
  }
}

/** Grants the plan of a receipt that the store accepts. An older receipt never shortens the current plan. */
export async function redeemReceipt(
  { db, clock, purchaseVerifier }: Dependencies<"db" | "clock" | "purchaseVerifier">,
  userId: string,
  receipt: string,
): Promise<void> {
  const purchase = await purchaseVerifier.verifyReceipt(receipt);
  if (!purchase) {
    throw new ApiError("receipt_refused", "The purchase verifier refused the receipt");
  }
  const { subscriptionId, plan, inTrial, expiresAt } = purchase;
  await db.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (user.authSubject === null) {
      throw new ApiError("sign_in_required", `userId=${userId} is a guest`);
    }
    await bindStoreSubscription(transaction, userId, subscriptionId);
    const current = await getEntitlement({ db: transaction, clock }, userId);
    if (current.expiresAt === null || expiresAt > new Date(current.expiresAt)) {
      await updateEntitlement(transaction, userId, { plan, inTrial, expiresAt });
    }
  });
}

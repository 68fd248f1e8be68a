import { Router, urlencoded } from "express";
import { z } from "zod";

import { deleteAccount } from "@/server/account-lifecycle/delete-account";
import { redeemCode } from "@/server/auth/redeem-code";
import { sendCode, type SendCodeDependencies } from "@/server/auth/send-code";
import { ApiError } from "@/server/http/api-error";
import { getClientAddress } from "@/server/http/client-address";
import { parseInput } from "@/server/http/parse-request";
import { findUserByEmail } from "@/server/users/queries";
import { codeSchema, emailSchema } from "@/shared/api/auth";
import type { ErrorCode } from "@/shared/api/errors";

import { renderCodeForm, renderDeletionResult, renderEmailForm, renderUnknownAccountResult } from "./deletion-pages";

const MAX_FORM_BYTES = 4 * 1024;

type FormError = { status: number; errorMessage: string };

const formSchema = z.object({ email: z.string().default(""), code: z.string().default("") });
type Form = z.infer<typeof formSchema>;

const FORM_ERROR_BY_CODE: Partial<Record<ErrorCode, FormError>> = {
  code_incorrect: { status: 400, errorMessage: "That code isn’t right. Check it and try again." },
  code_expired: { status: 400, errorMessage: "That code has expired. Ask for a new one." },
  code_exhausted: { status: 400, errorMessage: "Too many wrong tries. Ask for a new code." },
  limit_reached: { status: 429, errorMessage: "Too many requests for now. Try again later." },
  mail_unavailable: { status: 503, errorMessage: "We couldn’t send the email. Try again in a moment." },
};

/** Rethrows an error that a form cannot explain. */
function convertToFormError(error: unknown): FormError {
  if (error instanceof z.ZodError) {
    return { status: 400, errorMessage: error.issues.map((issue) => issue.message).join(" ") };
  }
  const formError = error instanceof ApiError && FORM_ERROR_BY_CODE[error.code];
  if (!formError) {
    throw error;
  }
  return formError;
}

async function sendDeletionCode(dependencies: SendCodeDependencies, form: Form, clientAddress: string): Promise<void> {
  const email = emailSchema.parse(form.email);
  try {
    await sendCode(dependencies, { email, purpose: "account_deletion", clientAddress });
  } catch (error) {
    // After a repeated submission, the code of the first one is still valid.
    const hasRecentCode = error instanceof ApiError && error.limit?.name === "codeResend";
    if (!hasRecentCode) {
      throw error;
    }
  }
}

/** Returns the HTML of the result page. */
async function confirmDeletion(dependencies: SendCodeDependencies, form: Form, clientAddress: string): Promise<string> {
  const { db, config } = dependencies;
  const email = emailSchema.parse(form.email);
  const code = codeSchema.parse(form.code);
  await redeemCode(dependencies, { email, purpose: "account_deletion", code }, clientAddress);
  const user = await findUserByEmail(db, email);
  if (!user) {
    return renderUnknownAccountResult(config.operator, email);
  }
  await deleteAccount(dependencies, user.id);
  return renderDeletionResult(config.operator, email);
}

/** Account deletion without the app, as plain HTML forms. */
export function createDeletionRouter(dependencies: SendCodeDependencies): Router {
  const { operator } = dependencies.config;
  const router = Router().use(urlencoded({ limit: MAX_FORM_BYTES }));

  router.get("/", (_request, response) => {
    response.send(renderEmailForm(operator, { email: "" }));
  });

  router.post("/code", async (request, response) => {
    const form = parseInput(formSchema, request.body);
    try {
      await sendDeletionCode(dependencies, form, getClientAddress(request));
      response.send(renderCodeForm(operator, { email: form.email }));
    } catch (error) {
      const { status, errorMessage } = convertToFormError(error);
      response.status(status).send(renderEmailForm(operator, { email: form.email, errorMessage }));
    }
  });

  router.post("/", async (request, response) => {
    const form = parseInput(formSchema, request.body);
    try {
      response.send(await confirmDeletion(dependencies, form, getClientAddress(request)));
    } catch (error) {
      const { status, errorMessage } = convertToFormError(error);
      response.status(status).send(renderCodeForm(operator, { email: form.email, errorMessage }));
    }
  });

  return router;
}

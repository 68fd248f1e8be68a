import { type ReactElement, useState } from "react";

import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { TextField } from "@/components/text-field";
import { useSessionState } from "@/hooks/use-session-state";
import { CODE_LENGTH, emailSchema } from "@/shared/api/auth";

import { type SentCode, useRequestCode } from "./sign-in-queries";
import { StepHeading } from "./step-heading";

type EmailStepProps = { email: string; onChangeEmail(email: string): void; onCodeSent(sentCode: SentCode): void };

export function EmailStep({ email, onChangeEmail, onCodeSent }: EmailStepProps): ReactElement {
  const isSessionExpired = useSessionState().status === "expired";
  const codeRequest = useRequestCode();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsedEmail = emailSchema.safeParse(email);

  function submitEmail(): void {
    setHasSubmitted(true);
    if (parsedEmail.success && !codeRequest.isPending) {
      codeRequest.mutate(parsedEmail.data, { onSuccess: onCodeSent });
    }
  }

  return (
    <>
      <StepHeading icon="alternate-email" title={isSessionExpired ? "Sign in again" : "What’s your email?"}>
        {isSessionExpired ? "You were signed out." : "No password needed."}
        {"\n"}We’ll email you a {CODE_LENGTH}-digit code.
      </StepHeading>
      <TextField
        label="Email"
        placeholder="name@example.com"
        value={email}
        onChangeText={onChangeEmail}
        onSubmitEditing={submitEmail}
        errorMessage={hasSubmitted ? parsedEmail.error?.issues[0]?.message : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        autoFocus
      />
      <ErrorBanner error={codeRequest.error} />
      <Button variant="main" label="Send code" onPress={submitEmail} isBusy={codeRequest.isPending} />
    </>
  );
}

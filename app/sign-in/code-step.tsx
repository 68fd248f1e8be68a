import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TextSpan } from "@/components/app-text";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { TextField } from "@/components/text-field";
import { TextLink } from "@/components/text-link";
import { FONT_FAMILIES } from "@/constants/theme";
import { useToast } from "@/hooks/use-toast";
import { describeError } from "@/lib/api/describe-error";
import { CODE_LENGTH, codeSchema, extractDigits } from "@/shared/api/auth";

import { ResendControl } from "./resend-control";
import { type SentCode, useRequestCode, useVerifyCode } from "./sign-in-queries";
import { StepHeading } from "./step-heading";

type CodeStepProps = {
  sentCode: SentCode;
  onCodeSent(sentCode: SentCode): void;
  onChangeEmail(): void;
  onSignedIn(): void;
};

/** Input that does not fit after `previousCode` replaces it, so a code can be typed or pasted over a wrong one. */
function parseCodeInput(text: string, previousCode: string): string {
  const digits = extractDigits(text);
  const isReplacement = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return (isReplacement ? digits.slice(previousCode.length) : digits).slice(0, CODE_LENGTH);
}

export function CodeStep({ sentCode, onCodeSent, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const showToast = useToast();
  const codeRequest = useRequestCode();
  const verification = useVerifyCode(sentCode.email);
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitCode(digits: string): void {
    const parsedCode = codeSchema.safeParse(digits);
    setErrorMessage(parsedCode.error?.issues[0]?.message);
    if (parsedCode.success && !verification.isPending) {
      verification.mutate(digits, { onSuccess: onSignedIn, onError: (error) => setErrorMessage(describeError(error)) });
    }
  }

  // The field has no `maxLength`, which would truncate a pasted "482 193".
  function changeCode(text: string): void {
    const digits = parseCodeInput(text, code);
    if (digits === code || verification.isPending) {
      return;
    }
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  }

  function resendCode(): void {
    codeRequest.mutate(sentCode.email, {
      onSuccess(newCode) {
        showToast("We sent you a new code.");
        onCodeSent(newCode);
      },
    });
  }

  return (
    <>
      <StepHeading icon="mark-email-unread" title="Check your email">
        Enter the {CODE_LENGTH}-digit code we sent to{"\n"}
        <TextSpan color="textPrimary" weight="semiBold">
          {sentCode.email}
        </TextSpan>
      </StepHeading>
      <TextField
        label="Code"
        isLabelHidden
        value={code}
        onChangeText={changeCode}
        errorMessage={errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <View style={styles.links}>
        <ResendControl resendAtMs={sentCode.resendAtMs} isSending={codeRequest.isPending} onResend={resendCode} />
        <TextLink label="Change email" onPress={onChangeEmail} />
      </View>
      <ErrorBanner error={codeRequest.error} />
      <Button variant="main" label="Sign in" onPress={() => submitCode(code)} isBusy={verification.isPending} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 60, textAlign: "center", fontFamily: FONT_FAMILIES.bold, fontSize: 24, letterSpacing: 8 },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
    marginTop: -10,
    marginBottom: -2,
  },
});

import type { ReactElement } from "react";

import { AppText } from "@/components/app-text";
import type { ReplyText } from "@/shared/api/messages";

export function TutorText({ fr, en }: ReplyText): ReactElement {
  return (
    <>
      <AppText variant="frenchList" isFrench>
        {fr}
      </AppText>
      {en !== "" && (
        <AppText variant="caption" color="textSecondary">
          {en}
        </AppText>
      )}
    </>
  );
}

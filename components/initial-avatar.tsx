import type { ReactElement } from "react";

import { AppText } from "./app-text";
import { BrandGradient } from "./brand-gradient";

/** The learner's avatar: the first letter of `name` on the brand gradient. */
export function InitialAvatar({ name, size }: { name: string; size: number }): ReactElement {
  // Destructuring iterates by code point, so a surrogate pair stays whole.
  const [initial] = name.toUpperCase();
  return (
    <BrandGradient
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 2, alignItems: "center", justifyContent: "center" }}
    >
      <AppText
        weight="bold"
        color="textOnFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
      >
        {initial}
      </AppText>
    </BrandGradient>
  );
}

import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { FadeIn } from "@/components/fade-in";
import type { IconName } from "@/components/icon";
import { IconTile } from "@/components/icon-tile";

type StepHeadingProps = { icon: IconName; title: string; children: ReactNode };

export function StepHeading({ icon, title, children }: StepHeadingProps): ReactElement {
  return (
    <FadeIn style={styles.heading}>
      <IconTile icon={icon} size={60} />
      <AppText role="heading" variant="display" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.description}>
        {children}
      </AppText>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: 4, marginVertical: 10 },
  title: { marginTop: 10 },
  description: { alignSelf: "stretch" },
});

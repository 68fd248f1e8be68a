import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./app-text";
import { Button, type ButtonProps } from "./button";
import { FadeIn } from "./fade-in";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";

export type EmptyStateProps = {
  /** An icon's name, or an element such as an avatar. */
  art: IconName | ReactElement;
  title: string;
  description: string;
  action?: ButtonProps;
};

export function EmptyState({ art, title, description, action }: EmptyStateProps): ReactElement {
  return (
    <FadeIn style={styles.container}>
      {typeof art === "string" ? <IconTile icon={art} size={80} /> : art}
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {description}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 6, padding: 24 },
  title: { marginTop: 12 },
  action: { marginTop: 14, minWidth: 180 },
});

import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Tone } from "@/constants/theme";

import { Card } from "./card";
import { Divider } from "./divider";

/** One card with a divider between its children. */
export function RowGroup({ tone, children }: { tone?: Tone; children: ReactNode }): ReactElement {
  return (
    <Card tone={tone} style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0 },
  divider: { marginLeft: 16 },
});

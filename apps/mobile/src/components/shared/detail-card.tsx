import { Children, Fragment, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card, CARD_PADDING } from "./card";
import { Divider } from "./divider";

/** A card of `DetailRow`s with a divider between them. */
export function DetailCard({ children }: { children: ReactNode }) {
  return (
    <Card isPadded={false} style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_PADDING },
});

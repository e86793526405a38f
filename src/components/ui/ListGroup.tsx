import { Children } from "react";
import { Card, type CardProps } from "./Card";
import { Divider } from "./Divider";

/** A card of rows with a divider between each two. */
export function ListGroup({ children, ...props }: CardProps) {
  return (
    <Card padded={false} {...props}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider inset />}
          {row}
        </>
      ))}
    </Card>
  );
}

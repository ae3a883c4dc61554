import { Children, Fragment, isValidElement } from 'react';
import type { ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from './Card';

/** Rows in one card, with a line between each two. */
export function RowGroup({ children, ...rest }: ViewProps) {
  return (
    <Card flush {...rest}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, at) => (
          <Fragment key={row.key}>
            {at > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

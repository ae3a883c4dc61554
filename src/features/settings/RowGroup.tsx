import { Card } from '@ui/Card';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

/** Rows in one card, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card flush>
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

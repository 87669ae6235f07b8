import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../Button';
import { Columns } from '../layout/Columns';

interface DialogActionsProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** A dialog's two equal buttons. */
export function DialogActions({ secondary, primary }: DialogActionsProps): ReactElement {
  return (
    <Columns minColumnWidth={116}>
      <Button variant="outline" {...secondary} />
      <Button {...primary} />
    </Columns>
  );
}

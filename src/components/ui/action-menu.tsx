import type { ReactElement } from 'react';

import { ActionRow, List } from './list';
import type { ActionRowProps } from './list';
import { Portal } from './portal';
import { Sheet } from './sheet';

interface ActionMenuProps {
  readonly title: string;
  readonly actions: readonly ActionRowProps[];
  /** Called on dismissal, and before the chosen action runs. */
  readonly onClose: () => void;
}

/** A sheet of actions, open while it is mounted. */
export function ActionMenu({ title, actions, onClose }: ActionMenuProps): ReactElement {
  return (
    <Portal>
      <Sheet title={title} onClose={onClose}>
        <List>
          {actions.map((action) => (
            <ActionRow
              key={action.label}
              {...action}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
        </List>
      </Sheet>
    </Portal>
  );
}

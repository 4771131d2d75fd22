import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

interface ActionSheetProps extends SheetProps {
  actions: (ListRowProps & { onPress: () => void })[];
}

/** A menu or a picker. It closes before an action runs, so an action may open another sheet. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <ListGroup>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            {...action}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

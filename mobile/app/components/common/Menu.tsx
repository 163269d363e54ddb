import { Fragment, type ReactElement, useRef } from 'react';
import type { IconName } from 'app/components/common/Icon';
import { ListRow } from 'app/components/common/ListRow';
import { Separator } from 'app/components/common/Separator';
import { Sheet } from 'app/components/common/Sheet';
import { SPACING } from 'app/theme/metrics';

export interface MenuItem {
  readonly label: string;
  readonly description?: string;
  readonly icon?: IconName;
  readonly destructive?: boolean;
  readonly disabled?: boolean;
  /** Called after the menu has closed, so it may open another modal or navigate. */
  readonly onSelect: () => void;
}

interface MenuProps {
  readonly visible: boolean;
  readonly title: string;
  readonly items: readonly MenuItem[];
  readonly onClose: () => void;
}

export function Menu({ items, ...sheetProps }: MenuProps): ReactElement {
  const selectedItem = useRef<MenuItem | null>(null);

  function selectItem(item: MenuItem): void {
    selectedItem.current = item;
    sheetProps.onClose();
  }

  function runSelectedItem(): void {
    selectedItem.current?.onSelect();
    selectedItem.current = null;
  }

  return (
    <Sheet onHidden={runSelectedItem} {...sheetProps}>
      {items.map((item, index) => (
        <Fragment key={item.label}>
          {index > 0 && <Separator inset={SPACING.lg} />}
          <ListRow
            label={item.label}
            description={item.description}
            icon={item.icon}
            color={item.destructive ? 'danger' : 'accent'}
            disabled={item.disabled}
            onPress={() => selectItem(item)}
          />
        </Fragment>
      ))}
    </Sheet>
  );
}

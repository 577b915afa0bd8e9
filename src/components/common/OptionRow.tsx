import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import { Row } from './Row';

const indicators = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface OptionRowProps {
  role?: keyof typeof indicators;
  title: string;
  caption?: string;
  amount?: string;
  badge?: ReactNode;
  accessory?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A row that is a radio button or a checkbox. */
export function OptionRow({
  role = 'radio',
  isSelected,
  ...rowProps
}: OptionRowProps): ReactElement {
  const { selected, unselected } = indicators[role];
  return (
    <Row
      role={role}
      aria-checked={isSelected}
      isHighlighted={isSelected}
      leading={
        <Icon
          icon={isSelected ? selected : unselected}
          color={isSelected ? 'accent' : 'secondary'}
          size="large"
        />
      }
      {...rowProps}
    />
  );
}

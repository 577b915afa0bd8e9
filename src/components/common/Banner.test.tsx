import '../../i18n';

import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './Banner';

it('queues its announcement behind the current one', () => {
  render(<Banner tone="warning" title="1 unsynced" />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('1 unsynced', {
    queue: true,
  });
});

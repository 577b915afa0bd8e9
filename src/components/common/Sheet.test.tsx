import '../../i18n';

import { render, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';

import { ThemeProvider } from '../../theme';
import { Sheet } from './Sheet';

describe('Sheet', () => {
  it("closes on Android's back button, and keeps the event from the navigator", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    render(
      <ThemeProvider preference="light">
        <Sheet isOpen title="More" onClose={onClose}>
          <Text>Content</Text>
        </Sheet>
      </ThemeProvider>,
    );
    await screen.findByText('Content');
    const [[, handleBackPress]] = addListener.mock.calls;

    const isHandled = handleBackPress();

    expect(isHandled).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

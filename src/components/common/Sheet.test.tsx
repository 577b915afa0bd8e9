import '../../i18n';

import { render, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';

import { ThemeProvider } from '../../theme';
import { Sheet } from './Sheet';

async function renderSheet() {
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
  return { onClose, handleBackPress };
}

describe('Sheet', () => {
  beforeEach(() => {
    jest.clearAllMocks();
  });

  it("closes on Android's back button", async () => {
    const { onClose, handleBackPress } = await renderSheet();

    handleBackPress();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('stops the propagation of the back event', async () => {
    const { handleBackPress } = await renderSheet();

    expect(handleBackPress()).toBe(true);
  });
});

import '../../i18n';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { SearchField } from './SearchField';

jest.useFakeTimers();

describe('SearchField', () => {
  it('reports only the last text, trimmed, after typing pauses', () => {
    const onChange = jest.fn();
    render(<SearchField label="Search" value="" onChange={onChange} />);

    fireEvent.changeText(screen.getByLabelText('Search'), 'ja');
    fireEvent.changeText(screen.getByLabelText('Search'), 'jacket ');
    act(() => jest.runOnlyPendingTimers());

    expect(onChange.mock.calls).toEqual([['jacket']]);
  });

  it('keeps a trailing space when its own text is applied', () => {
    render(<SearchField label="Search" value="" onChange={jest.fn()} />);
    fireEvent.changeText(screen.getByLabelText('Search'), 'rain ');

    screen.rerender(<SearchField label="Search" value="rain" onChange={jest.fn()} />);

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('rain ');
  });

  it('empties when the screen clears its filters', () => {
    render(<SearchField label="Search" value="jacket" onChange={jest.fn()} />);

    screen.rerender(<SearchField label="Search" value="" onChange={jest.fn()} />);

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
  });
});

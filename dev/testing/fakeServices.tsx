import type { ReactElement } from 'react';
import { View } from 'react-native';

import type {
  Clock,
  DateTimePickerProps,
  DeviceServices,
  ViewfinderProps,
} from '../../src/services/types';
import { createFakeSyncServices, type FakeSyncServices } from './fakeSyncServices';

type HardwareServices = Omit<DeviceServices, keyof FakeSyncServices>;

/** The hardware functions are mocks: `services.camera.getPermission.mockResolvedValue('denied')`. */
export type FakeServices = FakeSyncServices & jest.MockedObjectDeep<HardwareServices>;

/** A test scans with `fireEvent(screen.getByTestId('viewfinder'), 'codeScanned', code)`. */
function Viewfinder(props: ViewfinderProps): ReactElement {
  return <View testID="viewfinder" {...props} />;
}

/** A test picks with `fireEvent(screen.getByTestId('date-time-picker'), 'change', date)`. */
function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return <View testID="date-time-picker" {...props} />;
}

function mockResult<Result>(result?: Result): () => Promise<Result> {
  return jest.fn(() => Promise.resolve(result as Result));
}

export function createFakeServices(options: { apiUrl: string; clock?: Clock }): FakeServices {
  const hardware: HardwareServices = {
    camera: {
      getPermission: mockResult('granted'),
      requestPermission: mockResult('granted'),
      Viewfinder,
    },
    DateTimePicker,
    printer: {
      printPdf: mockResult(),
      renderPdf: jest.fn((html: string, name: string) =>
        Promise.resolve({
          name,
          mimeType: 'application/pdf',
          bytes: new TextEncoder().encode(html),
        }),
      ),
    },
    sharing: { shareFile: mockResult(), shareText: mockResult() },
    filePicker: { pickFile: mockResult(null) },
    clipboard: { writeText: mockResult() },
    scanFeedback: { playSound: mockResult(), playVibration: mockResult() },
    wakeLock: { acquireLock: mockResult(), releaseLock: mockResult() },
    openSystemSettings: mockResult(),
  };
  return { ...createFakeSyncServices(options), ...jest.mocked(hardware) };
}

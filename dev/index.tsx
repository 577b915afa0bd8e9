import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AccessibilityInfo, TextInput } from 'react-native';

import { App } from '../App';
import { readAppConfig } from '../src/config/appConfig';
import { createBrowserServices } from './stand-ins/browserServices';
import { emulatePhoneText } from './stand-ins/browserText';
import { createPreviewControls } from './stand-ins/previewControls';
import { PreviewFrame } from './stand-ins/PreviewFrame';

// react-native-web lacks these functions, which `useAnnouncement` and `BottomSheetTextInput` call.
Object.assign(AccessibilityInfo, { announceForAccessibilityWithOptions: () => undefined });
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

emulatePhoneText(Number(localStorage.getItem('preview.fontScale') ?? 1));

// Tests store the URL of their own server, so that one export serves any port.
const apiUrl = localStorage.getItem('preview.apiUrl') ?? readAppConfig().apiUrl;
const controls = createPreviewControls();
const services = createBrowserServices(apiUrl, controls);

function Preview(): ReactElement {
  return (
    <PreviewFrame controls={controls}>
      <App services={services} />
    </PreviewFrame>
  );
}

registerRootComponent(Preview);

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { App } from '../App';
import { readAppConfig } from '../src/config/appConfig';
import { createBrowserServices } from './stand-ins/browserServices';
import { createPreviewControls } from './stand-ins/previewControls';
import { PreviewFrame } from './stand-ins/PreviewFrame';

// BottomSheetTextInput calls this function on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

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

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

const controls = createPreviewControls();
const services = createBrowserServices(readAppConfig().apiUrl, controls);

function Preview(): ReactElement {
  return (
    <PreviewFrame controls={controls}>
      <App services={services} />
    </PreviewFrame>
  );
}

registerRootComponent(Preview);

import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Switch, Text, useWindowDimensions, View } from 'react-native';

import type { PreviewControls } from './previewControls';
import type { Toggle } from './toggle';

const MIN_WINDOW_WIDTH_FOR_PANEL = 700;

interface SwitchRowProps {
  label: string;
  toggle: Toggle;
  onChange: (isOn: boolean) => void;
}

function SwitchRow({ label, toggle, onChange }: SwitchRowProps): ReactElement {
  const isOn = useSyncExternalStore(toggle.subscribe, toggle.isOn);
  return (
    <View style={styles.row}>
      <Text style={styles.text}>{label}</Text>
      <Switch aria-label={label} value={isOn} onValueChange={onChange} />
    </View>
  );
}

interface PreviewFrameProps {
  controls: PreviewControls;
  children: ReactNode;
}

/** A wide window shows the app at phone width beside the switches. A narrow one shows only the app. */
export function PreviewFrame({ controls, children }: PreviewFrameProps): ReactElement {
  const hasPanel = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_PANEL;
  const { setOffline, setCameraDenied } = window.tagtill;
  return (
    <View style={styles.window}>
      <View style={[styles.app, hasPanel && styles.phoneWidth]}>{children}</View>
      {hasPanel && (
        <View role="complementary" aria-label="Preview switches" style={styles.panel}>
          <Text style={[styles.text, styles.heading]}>Preview switches</Text>
          <SwitchRow label="Offline" toggle={controls.offline} onChange={setOffline} />
          <SwitchRow
            label="Camera denied"
            toggle={controls.cameraDenied}
            onChange={setCameraDenied}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: '#27272a' },
  app: { flex: 1, overflow: 'hidden' },
  phoneWidth: { maxWidth: 412 },
  panel: { width: 240, gap: 16, padding: 24 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { color: '#fafafa' },
  heading: { fontWeight: '700' },
});

import { use } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { App } from '@/App';

import { createBrowserServices } from './browserServices';
import { DevPanel } from './DevPanel';

const MIN_PANEL_WINDOW_WIDTH = 700;

/** The bottom sheet calls `currentlyFocusedInput`, which react-native-web has under its old name. */
function addFocusedInputAlias(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}

/** iOS draws no focus ring around a text field. */
function hideInputOutlines(): void {
  document.head.insertAdjacentHTML('beforeend', '<style>input:focus { outline: none }</style>');
}

/** In a wide window the app keeps a phone's size, with the panel beside it. */
export function createPreviewRoot() {
  addFocusedInputAlias();
  hideInputOutlines();
  const query = new URLSearchParams(location.search);
  const failures = new Set(query.get('failures')?.split(','));
  const servicesPromise = createBrowserServices(query, failures);

  return function PreviewRoot() {
    const isWide = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
    return (
      <View style={styles.window}>
        <View style={isWide ? styles.phone : styles.fullWindow}>
          <App services={use(servicesPromise)} />
        </View>
        {isWide && <DevPanel failures={failures} />}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#D0D8E4',
  },
  fullWindow: { flex: 1, height: '100%', overflow: 'hidden' },
  phone: { width: 390, height: '100%', maxHeight: 844, overflow: 'hidden', borderRadius: 24 },
});

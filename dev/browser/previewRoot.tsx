import { use } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { App } from '@/App';
import { fontFamilies } from '@/theme/fonts';
import { darkPalette, lightPalette } from '@/theme/palette';
import { BUTTON_HEIGHT, spacing } from '@/theme/tokens';

import { createBrowserServices } from './browserServices';
import { DevPanel } from './DevPanel';

const MIN_PANEL_WINDOW_WIDTH = 700;

/** The bottom sheet calls `currentlyFocusedInput`, which react-native-web has under its old name. */
function addFocusedInputAlias(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}

/** iOS draws no focus ring, and the browser shows a select element in place of the picker wheel. */
const CONTROL_STYLES = `
  input:focus { outline: none }
  select {
    min-height: ${BUTTON_HEIGHT}px; padding: 0 ${spacing.sm}px; border: 0; color: ${lightPalette.onSurface};
    font: 17px ${fontFamilies.semiBold} !important; text-overflow: ellipsis;
  }
  @media (prefers-color-scheme: dark) { select { color: ${darkPalette.onSurface} } }`;

function addControlStyles(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${CONTROL_STYLES}</style>`);
}

/** In a wide window the app keeps a phone's size, with the panel beside it. */
export function createPreviewRoot() {
  addFocusedInputAlias();
  addControlStyles();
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

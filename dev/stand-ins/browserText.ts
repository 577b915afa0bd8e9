import { Dimensions } from 'react-native';

/**
 * Adds the system font scale and `adjustsFontSizeToFit`, which react-native-web lacks. Chromium
 * applies `text-size-adjust` only while it emulates a mobile device.
 */
export function emulatePhoneText(fontScale: number): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule(`body { text-size-adjust: ${fontScale * 100}% }`);
  styleSheet.insertRule('[data-testid="fitted-text"] { text-fit: shrink; text-overflow: clip }');
  // Unlike CSS, a phone's layout lets a text shrink below its longest word.
  styleSheet.insertRule('div[dir] { min-width: 0 }');
  document.adoptedStyleSheets.push(styleSheet);

  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
